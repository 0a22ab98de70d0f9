import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { refreshPoints, usePointsHistoryQuery, usePointsQuery } from '../../api/points';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card, Divider } from '../../components/Card';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { CardsSkeleton } from '../../components/Skeleton';
import { useRefreshControl } from '../../components/useRefreshControl';
import { spacing } from '../../constants/theme';
import { OfflineBanner } from '../shared/OfflineBanner';
import { PagedList } from '../shared/PagedList';
import { QueryFallback } from '../shared/QueryFallback';
import { useOpenCatalog } from '../shared/useOpenCatalog';
import { PointsEntryRow } from './PointsEntryRow';
import { PointsOverview } from './PointsOverview';

const SKELETON = <CardsSkeleton heights={[184, 200, 60, 60]} />;

function EmptyHistory() {
  const { t } = useTranslation();
  const openCatalog = useOpenCatalog();
  return (
    <Card style={styles.emptyCard}>
      <AppText variant="rowLabel">{t('points.emptyTitle')}</AppText>
      <AppText color="textSecondary">{t('points.emptyBody')}</AppText>
      <Button
        isCompact
        variant="secondary"
        label={t('cart.browseCatalog')}
        onPress={openCatalog}
        style={styles.emptyButton}
      />
    </Card>
  );
}

export function PointsScreen() {
  const { t } = useTranslation();
  const { data: summary, error } = usePointsQuery();
  const historyQuery = usePointsHistoryQuery();
  const refreshControl = useRefreshControl(refreshPoints);

  return (
    <Screen>
      <Header title={t('points.title')} />
      {summary ? (
        <>
          <OfflineBanner />
          <PagedList
            query={historyQuery}
            skeleton={SKELETON}
            refreshControl={refreshControl}
            ListHeaderComponent={<PointsOverview summary={summary} />}
            ListEmptyComponent={EmptyHistory}
            ItemSeparatorComponent={Divider}
            renderItem={({ item }) => <PointsEntryRow entry={item} />}
          />
        </>
      ) : (
        <QueryFallback query={{ error, refetch: refreshPoints }} skeleton={SKELETON} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  emptyCard: { gap: spacing.xs },
  emptyButton: { marginTop: spacing.sm },
});
