import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDeleteSpotMutation, useOwnSpotsQuery, type Spot } from '../../api/spots';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Spinner } from '../../components/Spinner';
import { SpotRow } from '../../components/SpotRow';
import { SpotStatusTag } from '../../components/SpotStatusTag';
import { MIN_TOUCH_SIZE, spacing } from '../../constants/theme';
import { formatDate } from '../../i18n/dates';
import { useServices } from '../../services/ServicesContext';
import { confirmAction, showToast } from '../../stores/overlays';
import { OfflineBanner } from '../shared/OfflineBanner';
import { PagedList } from '../shared/PagedList';
import { RejectReasonNotice } from '../shared/RejectReasonNotice';

function OwnSpotCard({ spot, isDeleting, onDelete }: { spot: Spot; isDeleting: boolean; onDelete: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { MapView } = useServices();
  const { id: spotId, name, status } = spot;

  return (
    <Card style={styles.card}>
      <SpotRow
        spot={spot}
        image={spot.photos[0]}
        detail={formatDate(spot.createdAt)}
        badge={<SpotStatusTag status={status} />}
        isPlain
        onPress={() => navigation.navigate('SpotDetail', { spotId })}
      />
      <RejectReasonNotice reason={spot.rejectReason} />
      <Row gap={spacing.sm} style={styles.actions}>
        {status === 'approved' && MapView && (
          <Button
            label={t('spots.detail.showOnMap')}
            icon="map-outline"
            variant="secondary"
            isCompact
            onPress={() => navigation.navigate('Tabs', { screen: 'Spots', params: { spotId } }, { pop: true })}
            style={styles.wide}
          />
        )}
        {status !== 'approved' && (
          <Button
            label={t(status === 'rejected' ? 'spots.mine.fixAndResubmit' : 'common.edit')}
            icon="create-outline"
            variant={status === 'rejected' ? 'primary' : 'secondary'}
            isCompact
            onPress={() => navigation.navigate('EditSpot', { spotId })}
            style={styles.wide}
          />
        )}
        {isDeleting ? (
          <Spinner style={styles.spinner} />
        ) : (
          <IconButton
            icon="trash-outline"
            label={t('spots.mine.deleteNamed', { name })}
            variant="raised"
            color="accentCoral"
            onPress={onDelete}
          />
        )}
      </Row>
    </Card>
  );
}

export function MySpotsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useOwnSpotsQuery();
  const { mutate: deleteSpot, isPending, variables: deletedId } = useDeleteSpotMutation();
  const openAddSpot = () => navigation.navigate('AddSpot');

  async function confirmDelete({ id, name }: Spot) {
    const isConfirmed = await confirmAction({
      title: t('spots.mine.deleteTitle', { name }),
      message: t('spots.mine.deleteBody'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteSpot(id, { onSuccess: () => showToast(t('spots.mine.deleted')) });
  }

  return (
    <Screen>
      <Header title={t('spots.mine.title')}>
        <IconButton icon="add" label={t('spots.addSpot')} onPress={openAddSpot} />
      </Header>
      {query.data && <OfflineBanner />}
      <PagedList
        query={query}
        renderItem={({ item }) => (
          <OwnSpotCard
            spot={item}
            isDeleting={isPending && deletedId === item.id}
            onDelete={() => void confirmDelete(item)}
          />
        )}
        emptyState={
          <EmptyState illustration="emptySpots" title={t('spots.mine.emptyTitle')} message={t('spots.mine.emptyBody')}>
            <Button label={t('spots.addSpot')} icon="add" onPress={openAddSpot} />
          </EmptyState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  actions: { justifyContent: 'flex-end' },
  spinner: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  wide: { flex: 1 },
});
