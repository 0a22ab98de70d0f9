import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBlockUserMutation } from '../../../api/blocks';
import { useCurrentUser } from '../../../api/session';
import type { Spot } from '../../../api/spots';
import { RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { confirmAction, showToast } from '../../../stores/overlays';
import { useRequireSignIn } from '../../shared/useRequireSignIn';
import { ReportSheet } from './ReportSheet';

/** Edit for those who may, My Spots for the submitter, and report and block for everybody else. */
export function SpotActions({ spot }: { spot: Spot }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const requireSignIn = useRequireSignIn();
  const { mutate: blockUser } = useBlockUserMutation();
  const [isReportOpen, setIsReportOpen] = useState(false);
  const { submitter } = spot;
  const isApproved = spot.status === 'approved';
  const canEdit = user?.isStaff === true || !isApproved;
  const isOwn = submitter !== null && submitter.id === user?.id;

  async function confirmBlock({ id, displayName: name }: NonNullable<typeof submitter>) {
    const isConfirmed = await confirmAction({
      title: t('spots.blocks.confirmTitle', { name }),
      message: t('spots.blocks.confirmBody'),
      confirmLabel: t('spots.blocks.block'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    blockUser(id, {
      onSuccess() {
        navigation.goBack();
        showToast(t('spots.blocks.blocked', { name }));
      },
    });
  }

  return (
    <>
      <RowGroup>
        {canEdit && (
          <ListRow
            icon="create-outline"
            title={t('spots.form.editTitle')}
            onPress={() => navigation.navigate('EditSpot', { spotId: spot.id })}
          />
        )}
        {isOwn && (
          <ListRow
            icon="albums-outline"
            title={t('spots.mine.title')}
            onPress={() => navigation.navigate('MySpots', undefined, { pop: true })}
          />
        )}
        {isApproved && !isOwn && (
          <ListRow
            icon="flag-outline"
            title={t('spots.detail.report')}
            onPress={() => requireSignIn(() => setIsReportOpen(true))}
          />
        )}
        {isApproved && submitter && !isOwn && (
          <ListRow
            icon="ban-outline"
            title={t('spots.detail.block', { name: submitter.displayName })}
            isDestructive
            onPress={() => requireSignIn(() => void confirmBlock(submitter))}
          />
        )}
      </RowGroup>
      <ReportSheet spotId={spot.id} isOpen={isReportOpen} onClose={() => setIsReportOpen(false)} />
    </>
  );
}
