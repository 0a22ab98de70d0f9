import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCreateVideoMutation } from '../../api/staffVideos';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { setFieldErrors } from '../../i18n/errorMessages';
import { useStackNavigation } from '../../lib/navigation';
import { showErrorToast, showToast } from '../../stores/overlays';
import { useDiscardGuard } from '../shared/useDiscardGuard';
import { useVideoUpload } from './useVideoUpload';
import { VideoFields } from './VideoFields';
import { EMPTY_VIDEO_FORM, toRequestBody, type VideoFormValues } from './videoForm';
import { VideoUploadField } from './VideoUploadField';

export function NewVideoScreen() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const form = useForm({ defaultValues: EMPTY_VIDEO_FORM });
  const isPublished = useWatch({ control: form.control, name: 'published' });
  const upload = useVideoUpload();
  const createMutation = useCreateVideoMutation();
  const { isDirty, isSubmitted } = form.formState;
  const leaveScreen = useDiscardGuard(isDirty || upload.asset !== undefined);

  function submitVideo(values: VideoFormValues) {
    if (!upload.mediaId) {
      showErrorToast(t(upload.asset && !upload.error ? 'staffVideos.waitForUpload' : 'staffVideos.videoRequired'));
      return;
    }
    createMutation.mutate(
      { ...toRequestBody(values), mediaId: upload.mediaId },
      {
        onSuccess() {
          showToast(t('staffVideos.submitted'));
          leaveScreen(() => navigation.popTo('StaffVideos'));
        },
        onError: (error) => setFieldErrors(form, error),
      },
    );
  }

  return (
    <Screen>
      <Header title={t('staffVideos.newTitle')} />
      <ScrollBody>
        <VideoUploadField
          upload={upload}
          fieldError={isSubmitted && !upload.asset ? t('errors.required') : undefined}
        />
        <VideoFields control={form.control} />
      </ScrollBody>
      <ActionBar>
        <Button
          label={t(isPublished ? 'staffVideos.publish' : 'common.save')}
          isLoading={createMutation.isPending}
          onPress={() => void form.handleSubmit(submitVideo)()}
        />
      </ActionBar>
    </Screen>
  );
}
