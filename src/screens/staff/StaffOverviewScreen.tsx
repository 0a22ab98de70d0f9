import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { refreshReports, useOverviewQuery, type Overview } from '../../api/reports';
import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { CardsSkeleton } from '../../components/Skeleton';
import { spacing } from '../../constants/theme';
import { HeaderActions } from '../shared/HeaderActions';
import { OfflineBanner } from '../shared/OfflineBanner';
import { QueryFallback } from '../shared/QueryFallback';
import { AreaGrid } from './AreaGrid';
import { SalesSection } from './SalesSection';
import { OptionalSetupSteps, SetupChecklist } from './SetupChecklist';
import { TaskGrid } from './TaskGrid';

function OverviewContent({ overview: { setupSteps, taskCounts } }: { overview: Overview }) {
  const isShopOpen = setupSteps.every((step) => step.isDone || !step.isRequired);
  return (
    <>
      <OfflineBanner />
      <ScrollBody onRefresh={refreshReports} contentStyle={styles.content}>
        {!isShopOpen && <SetupChecklist steps={setupSteps} />}
        <AreaGrid />
        <TaskGrid taskCounts={taskCounts} />
        <SalesSection />
        {isShopOpen && <OptionalSetupSteps steps={setupSteps} />}
      </ScrollBody>
    </>
  );
}

export function StaffOverviewScreen() {
  const { t } = useTranslation();
  const overviewQuery = useOverviewQuery();
  // The other staff screens change these figures.
  useFocusEffect(useCallback(() => void refreshReports(), []));

  return (
    <Screen>
      <TabHeader title={t('common.tabs.Staff')}>
        <HeaderActions />
      </TabHeader>
      {overviewQuery.data ? (
        <OverviewContent overview={overviewQuery.data} />
      ) : (
        <QueryFallback query={overviewQuery} skeleton={<CardsSkeleton heights={[172, 88, 88, 280]} />} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
