import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useResolveReportMutation, useSpotReportsQuery, type SpotReport } from '../../api/staffSpots';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card, Divider } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { RowContent } from '../../components/ListRow';
import { Row } from '../../components/Row';
import { SpotRow } from '../../components/SpotRow';
import { spacing } from '../../constants/theme';
import { formatRelativeTime } from '../../i18n/dates';
import { confirmAction } from '../../stores/overlays';
import { PagedList } from '../shared/PagedList';
import { EditSpotButton } from './EditSpotButton';
import type { RejectionTarget } from './RejectSheet';

function ReportCard({
  report,
  onUnpublish,
  onResolve,
}: {
  report: SpotReport;
  onUnpublish: () => void;
  onResolve: () => void;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { spot } = report;
  return (
    <Card style={styles.card}>
      <Row>
        <RowContent
          icon="flag"
          accent="accentCoral"
          title={t(`spots.report.reasons.${report.reason}`)}
          subtitle={`${report.reporterName} · ${formatRelativeTime(report.createdAt)}`}
        />
      </Row>
      {report.note ? <AppText color="textSecondary">{report.note}</AppText> : null}
      <Divider />
      <SpotRow
        spot={spot}
        image={spot.coverImage}
        isPlain
        onPress={() => navigation.navigate('SpotDetail', { spotId: spot.id })}
      />
      <Row gap={spacing.sm} style={styles.actions}>
        <EditSpotButton spot={spot} />
        <Button
          label={t('staffSpots.unpublish')}
          variant="destructive"
          isCompact
          onPress={onUnpublish}
          style={styles.button}
        />
        <Button
          label={t('staffSpots.resolve')}
          variant="secondary"
          isCompact
          onPress={onResolve}
          style={styles.button}
        />
      </Row>
    </Card>
  );
}

export function ReportList({ onReject }: { onReject: (target: RejectionTarget) => void }) {
  const { t } = useTranslation();
  const query = useSpotReportsQuery();
  const { mutate: resolveReport } = useResolveReportMutation();

  async function confirmResolve(reportId: string) {
    const texts = { title: t('staffSpots.resolveTitle'), message: t('staffSpots.resolveBody') };
    if (await confirmAction({ ...texts, confirmLabel: t('staffSpots.confirmResolve') })) resolveReport(reportId);
  }

  return (
    <PagedList
      query={query}
      renderItem={({ item }) => (
        <ReportCard
          report={item}
          onUnpublish={() => onReject({ id: item.spot.id, name: item.spot.name, isPublished: true })}
          onResolve={() => void confirmResolve(item.id)}
        />
      )}
      emptyState={
        <EmptyState
          illustration="emptyInbox"
          title={t('staffSpots.emptyReportsTitle')}
          message={t('staffSpots.emptyReportsBody')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  actions: { flexWrap: 'wrap' },
  button: { flexGrow: 1 },
});
