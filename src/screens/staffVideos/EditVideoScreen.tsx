import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  useDeleteVideoMutation,
  useStaffVideoQuery,
  useUpdateVideoMutation,
  type StaffVideo,
} from '../../api/staffVideos';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { CardsSkeleton } from '../../components/Skeleton';
import { setFieldErrors } from '../../i18n/errorMessages';
import type { ScreenProps } from '../../lib/navigation';
import { confirmAction, showToast } from '../../stores/overlays';
import { QueryFallback } from '../shared/QueryFallback';
import { useDiscardGuard } from '../shared/useDiscardGuard';
import { VideoFields } from './VideoFields';
import { toFormValues, toRequestBody, type VideoFormValues } from './videoForm';
import { VideoPreview } from './VideoPreview';

function EditVideoForm({ video }: { video: StaffVideo }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: toFormValues(video) });
  const updateMutation = useUpdateVideoMutation(video.id);
  const deleteMutation = useDeleteVideoMutation(video.id);
  const leaveScreen = useDiscardGuard(form.formState.isDirty);

  function leaveWithToast(message: string) {
    showToast(message);
    leaveScreen();
  }

  function saveVideo(values: VideoFormValues) {
    updateMutation.mutate(toRequestBody(values), {
      onSuccess: () => leaveWithToast(t('common.saved')),
      onError: (error) => setFieldErrors(form, error),
    });
  }

  async function deleteVideo() {
    const isConfirmed = await confirmAction({
      title: t('staffVideos.deleteTitle'),
      message: t('staffVideos.deleteBody'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteMutation.mutate(undefined, { onSuccess: () => leaveWithToast(t('staffVideos.deleted')) });
  }

  return (
    <>
      <ScrollBody>
        <VideoPreview video={video} />
        <VideoFields control={form.control} />
        <Button
          variant="destructive"
          icon="trash-outline"
          label={t('staffVideos.delete')}
          isLoading={deleteMutation.isPending}
          onPress={() => void deleteVideo()}
        />
      </ScrollBody>
      <ActionBar>
        <Button
          label={t('common.save')}
          isLoading={updateMutation.isPending}
          onPress={() => void form.handleSubmit(saveVideo)()}
        />
      </ActionBar>
    </>
  );
}

export function EditVideoScreen({ route }: ScreenProps<'EditVideo'>) {
  const { t } = useTranslation();
  const query = useStaffVideoQuery(route.params.videoId);

  return (
    <Screen>
      <Header title={t('staffVideos.editTitle')} />
      {query.data ? (
        <EditVideoForm key={query.data.id} video={query.data} />
      ) : (
        <QueryFallback query={query} skeleton={<CardsSkeleton heights={[197, 72, 72, 84]} />} />
      )}
    </Screen>
  );
}
