import { useForm, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDeleteBannerMutation, useSaveBannerMutation, type StaffBanner } from '../../api/staffBanners';
import { ActionBar } from '../../components/ActionBar';
import { BannerCard } from '../../components/BannerCard';
import { Button } from '../../components/Button';
import { ScrollBody } from '../../components/ScrollBody';
import { DestructiveButton } from '../shared/DestructiveButton';
import { FormPhotoListField } from '../shared/photos/FormPhotoListField';
import { useFormSubmit } from '../shared/useFormSubmit';
import { BannerDateFields, BannerLinkFields, BannerTextFields } from './BannerFields';
import { toBannerBody, toBannerFormValues, type BannerFormValues } from './bannerFormValues';

export function BannerForm({ banner }: { banner?: StaffBanner }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: toBannerFormValues(banner) });
  const { control } = form;
  const saveMutation = useSaveBannerMutation(banner?.id);
  const deleteMutation = useDeleteBannerMutation();
  const { submitForm, leaveWithToast } = useFormSubmit(form, saveMutation, toBannerBody);

  return (
    <>
      <ScrollBody>
        <BannerPreview control={control} />
        <FormPhotoListField
          control={control}
          name="photos"
          label={t('staffBanners.image')}
          hint={t('staffBanners.imageHint')}
          requiredMessage={t('errors.required')}
          maxCount={1}
        />
        <BannerTextFields control={control} />
        <BannerLinkFields control={control} productTitle={banner?.targetProductTitle} />
        <BannerDateFields control={control} />
        {banner && (
          <DestructiveButton
            label={t('staffBanners.delete')}
            confirmation={{
              title: t('staffBanners.deleteTitle'),
              message: t('staffBanners.deleteBody'),
              confirmLabel: t('common.delete'),
            }}
            isLoading={deleteMutation.isPending}
            onConfirm={() =>
              deleteMutation.mutate(banner.id, { onSuccess: () => leaveWithToast(t('staffBanners.deleted')) })
            }
          />
        )}
      </ScrollBody>
      <ActionBar>
        <Button label={t('common.save')} isLoading={saveMutation.isPending} onPress={submitForm} />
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
