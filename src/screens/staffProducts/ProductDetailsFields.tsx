import { Controller, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/TextField';
import { CATEGORIES, CATEGORY_STYLES } from '../../constants/categories';
import { createRequiredRules } from '../../i18n/textRules';
import { arePhotosUploaded, type PhotoItem } from '../../lib/photoItems';
import { PhotoListField } from '../shared/PhotoListField';
import { SelectField } from '../shared/SelectField';
import { hasUndersideLayer, type ProductFormValues } from './productFormValues';

const MAX_PHOTO_COUNT = 10;

export function ProductDetailsFields({ control }: { control: Control<ProductFormValues> }) {
  const { t } = useTranslation();
  const category = useWatch({ control, name: 'category' });
  const photoRules = { validate: (photos: PhotoItem[]) => arePhotosUploaded(photos) || t('media.notUploaded') };
  const categoryOptions = CATEGORIES.map((value) => ({
    value,
    title: t(`catalog.categories.${value}`),
    ...CATEGORY_STYLES[value],
  }));

  return (
    <>
      <Controller
        control={control}
        name="photos"
        rules={photoRules}
        render={({ field, fieldState }) => (
          <PhotoListField
            label={t('staffProducts.fields.photos')}
            hint={t('staffProducts.fields.photosHint')}
            error={fieldState.error?.message}
            photos={field.value}
            onChange={field.onChange}
            maxCount={MAX_PHOTO_COUNT}
          />
        )}
      />
      <FormTextField
        control={control}
        name="title"
        rules={createRequiredRules(2)}
        label={t('staffProducts.fields.title')}
        maxLength={120}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="brand"
        rules={createRequiredRules()}
        label={t('staffProducts.fields.brand')}
        maxLength={60}
        autoCapitalize="words"
      />
      <Controller
        control={control}
        name="category"
        render={({ field }) => (
          <SelectField
            label={t('staffProducts.fields.category')}
            options={categoryOptions}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={control}
        name="description"
        label={t('staffProducts.fields.description')}
        maxLength={4000}
        multiline
      />
      {hasUndersideLayer(category) && (
        <Controller
          control={control}
          name="undersidePhotos"
          rules={photoRules}
          render={({ field, fieldState }) => (
            <PhotoListField
              label={t('staffProducts.fields.underside')}
              hint={t('staffProducts.fields.undersideHint')}
              error={fieldState.error?.message}
              photos={field.value}
              onChange={field.onChange}
              maxCount={1}
              format="png"
            />
          )}
        />
      )}
    </>
  );
}
