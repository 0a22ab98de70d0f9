import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../../api/session';
import { useEditSpotMutation, useSpotQuery, type Spot, type SpotEdit } from '../../../api/spots';
import { Header } from '../../../components/Header';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import type { ScreenProps } from '../../../lib/navigation';
import { showToast } from '../../../stores/overlays';
import { QueryFallback } from '../../shared/QueryFallback';
import { useDiscardGuard } from '../../shared/useDiscardGuard';
import { SpotForm } from './SpotForm';
import { hasSpotContent, toSpotFormValues } from './spotFormValues';

function EditForm({ latestSpot }: { latestSpot: Spot }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const [spot, setSpot] = useState(latestSpot);
  const form = useForm({ defaultValues: toSpotFormValues(spot) });
  const leaveScreen = useDiscardGuard(form.formState.isDirty);
  const isOwnSubmission = spot.submitter?.id === user?.id && spot.status !== 'approved';
  const isResubmission = isOwnSubmission && spot.status === 'rejected';
  const {
    mutateAsync: editSpot,
    isPending,
    isSuccess,
    isError,
    variables: sentContent,
  } = useEditSpotMutation(spot.id, user?.isStaff === true && !isOwnSubmission);

  async function saveSpot(content: SpotEdit) {
    await editSpot({ ...content, revision: spot.revision });
    leaveScreen();
    showToast(t(isResubmission ? 'spots.form.sentTitle' : 'common.saved'));
  }

  function loadLatestSpot() {
    setSpot(latestSpot);
    form.reset(toSpotFormValues(latestSpot));
  }

  const hasNewRevision = latestSpot.revision !== spot.revision;
  // A save whose response was lost is this form's own revision, and not a conflict.
  if (hasNewRevision && isError && hasSpotContent(latestSpot, sentContent)) setSpot(latestSpot);

  const isOutdated = hasNewRevision && !isPending && !isSuccess;
  const notice = isOutdated ? (
    <Notice
      tone="warning"
      title={t('errors.spot_changed')}
      action={{ label: t('common.refresh'), onPress: loadLatestSpot }}
    />
  ) : (
    spot.rejectReason && <Notice tone="error" title={t('spots.statuses.rejected')} message={spot.rejectReason} />
  );

  return (
    <SpotForm
      form={form}
      spotId={spot.id}
      notice={notice}
      submitLabel={t(isResubmission ? 'spots.form.resubmit' : 'common.save')}
      offlineMessage={t('spots.form.offlineEdit')}
      showsRules={isOwnSubmission}
      onSubmit={saveSpot}
    />
  );
}

export function EditSpotScreen({ route }: ScreenProps<'EditSpot'>) {
  const { t } = useTranslation();
  const query = useSpotQuery(route.params.spotId);
  // The form starts from a fresh copy: a cached one may have an older revision.
  const spot = query.isFetchedAfterMount ? query.data : undefined;
  return (
    <Screen>
      <Header title={t('spots.form.editTitle')} />
      {spot ? <EditForm latestSpot={spot} /> : <QueryFallback query={query} />}
    </Screen>
  );
}
