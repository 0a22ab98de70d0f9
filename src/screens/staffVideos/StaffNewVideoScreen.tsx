import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCreateVideoMutation } from '../../api/staffVideos';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { showErrorToast } from '../../stores/overlays';
import { useFormSubmit } from '../shared/useFormSubmit';
import { useVideoUpload } from './useVideoUpload';
import { VideoFields } from './VideoFields';
import { EMPTY_VIDEO_VALUES, toVideoBody, type VideoFormValues } from './videoFormValues';
import { VideoUploadField } from './VideoUploadField';

export function StaffNewVideoScreen() {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: EMPTY_VIDEO_VALUES });
  const isPublished = useWatch({ control: form.control, name: 'published' });
  const upload = useVideoUpload();
  const createMutation = useCreateVideoMutation();
  const toCreateBody = (values: VideoFormValues) => ({ ...toVideoBody(values), mediaId: upload.mediaId ?? '' });

  function checkUpload(): boolean {
    if (upload.mediaId) return true;
    showErrorToast(t(upload.asset && !upload.error ? 'staffVideos.waitForUpload' : 'staffVideos.videoRequired'));
    return false;
  }

  const { submitForm } = useFormSubmit(form, createMutation, toCreateBody, {
    savedMessage: t('staffVideos.submitted'),
    hasOtherChanges: upload.asset !== undefined,
    shouldSave: checkUpload,
  });

  return (
    <Screen>
      <Header title={t('staffVideos.newTitle')} />
      <ScrollBody>
        <VideoUploadField
          upload={upload}
          fieldError={form.formState.isSubmitted && !upload.asset ? t('errors.required') : undefined}
        />
        <VideoFields control={form.control} />
      </ScrollBody>
      <ActionBar>
        <Button
          label={t(isPublished ? 'staffVideos.publish' : 'common.save')}
          isLoading={createMutation.isPending}
          onPress={submitForm}
        />
      </ActionBar>
    </Screen>
  );
}
