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
import type { ScreenProps } from '../../lib/navigation';
import { DestructiveButton } from '../shared/DestructiveButton';
import { QueryFallback } from '../shared/QueryFallback';
import { useFormSubmit } from '../shared/useFormSubmit';
import { VideoFields } from './VideoFields';
import { toVideoBody, toVideoFormValues } from './videoFormValues';
import { VideoPreview } from './VideoPreview';

function EditVideoForm({ video }: { video: StaffVideo }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: toVideoFormValues(video) });
  const updateMutation = useUpdateVideoMutation(video.id);
  const deleteMutation = useDeleteVideoMutation(video.id);
  const { submitForm, leaveWithToast } = useFormSubmit(form, updateMutation, toVideoBody);

  return (
    <>
      <ScrollBody>
        <VideoPreview video={video} />
        <VideoFields control={form.control} />
        <DestructiveButton
          label={t('staffVideos.delete')}
          confirmation={{
            title: t('staffVideos.deleteTitle'),
            message: t('staffVideos.deleteBody'),
            confirmLabel: t('common.delete'),
          }}
          isLoading={deleteMutation.isPending}
          onConfirm={() =>
            deleteMutation.mutate(undefined, { onSuccess: () => leaveWithToast(t('staffVideos.deleted')) })
          }
        />
      </ScrollBody>
      <ActionBar>
        <Button label={t('common.save')} isLoading={updateMutation.isPending} onPress={submitForm} />
      </ActionBar>
    </>
  );
}

export function StaffEditVideoScreen({ route }: ScreenProps<'StaffEditVideo'>) {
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
