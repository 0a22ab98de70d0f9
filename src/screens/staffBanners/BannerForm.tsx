import { Controller, useForm, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDeleteBannerMutation, useSaveBannerMutation, type StaffBanner } from '../../api/staffBanners';
import { ActionBar } from '../../components/ActionBar';
import { BannerCard } from '../../components/BannerCard';
import { Button } from '../../components/Button';
import { ScrollBody } from '../../components/ScrollBody';
import { arePhotosUploaded, type PhotoItem } from '../../lib/photoItems';
import { confirmAction, showErrorToast, showToast } from '../../stores/overlays';
import { LinkTargetField } from '../shared/LinkTargetField';
import { isLinkTargetComplete } from '../shared/linkTargets';
import { PhotoListField } from '../shared/PhotoListField';
import { useDiscardGuard } from '../shared/useDiscardGuard';
import { BannerDateFields, BannerTextFields, FormSection } from './BannerFields';
import { toBannerInput, toFormValues, type BannerFormValues } from './bannerFormValues';

export function BannerForm({ banner }: { banner?: StaffBanner }) {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm<BannerFormValues>({ defaultValues: toFormValues(banner) });
  const leaveForm = useDiscardGuard(formState.isDirty);
  const saveBanner = useSaveBannerMutation(banner?.id);
  const deleteBanner = useDeleteBannerMutation();

  function closeWithMessage(message: string) {
    showToast(message);
    leaveForm();
  }

  const submitForm = handleSubmit(
    (values) =>
      saveBanner.mutate(toBannerInput(values), { onSuccess: () => closeWithMessage(t('staffBanners.saved')) }),
    // The invalid field can be off the screen.
    () => showErrorToast(t('errors.validation_failed')),
  );

  async function confirmDeletion(bannerId: string) {
    const isConfirmed = await confirmAction({
      title: t('staffBanners.deleteTitle'),
      message: t('staffBanners.deleteBody'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteBanner.mutate(bannerId, { onSuccess: () => closeWithMessage(t('staffBanners.deleted')) });
  }

  function validatePhotos(photos: PhotoItem[]) {
    if (photos.length === 0) return t('errors.required');
    return arePhotosUploaded(photos) || t('media.notUploaded');
  }

  return (
    <>
      <ScrollBody>
        <BannerPreview control={control} />
        <Controller
          control={control}
          name="photos"
          rules={{ validate: validatePhotos }}
          render={({ field, fieldState }) => (
            <PhotoListField
              label={t('staffBanners.image')}
              hint={t('staffBanners.imageHint')}
              error={fieldState.error?.message}
              photos={field.value}
              onChange={field.onChange}
              maxCount={1}
            />
          )}
        />
        <BannerTextFields control={control} />
        <FormSection title={t('staffBanners.link')}>
          <Controller
            control={control}
            name="target"
            rules={{ validate: (target) => isLinkTargetComplete(target) || t('errors.required') }}
            render={({ field, fieldState }) => (
              <LinkTargetField
                value={field.value}
                onChange={field.onChange}
                initialProductTitle={banner?.targetProductTitle}
                error={fieldState.error?.message}
              />
            )}
          />
        </FormSection>
        <BannerDateFields control={control} />
        {banner && (
          <Button
            variant="destructive"
            icon="trash-outline"
            label={t('staffBanners.delete')}
            isLoading={deleteBanner.isPending}
            onPress={() => void confirmDeletion(banner.id)}
          />
        )}
      </ScrollBody>
      <ActionBar>
        <Button label={t('common.save')} isLoading={saveBanner.isPending} onPress={() => void submitForm()} />
      </ActionBar>
    </>
  );
}

function BannerPreview({ control }: { control: Control<BannerFormValues> }) {
  const { t } = useTranslation();
  const [photos, eyebrow, title, subtitle] = useWatch({ control, name: ['photos', 'eyebrow', 'title', 'subtitle'] });
  return (
    <BannerCard
      image={photos[0]?.image ?? null}
      eyebrow={eyebrow}
      title={title || t('staffBanners.fields.title')}
      subtitle={subtitle}
    />
  );
}
