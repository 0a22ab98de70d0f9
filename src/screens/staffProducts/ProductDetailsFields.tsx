import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/TextField';
import { createRequiredRules } from '../../i18n/textRules';
import { createCategoryOptions } from '../shared/categoryOptions';
import { FormSelectField } from '../shared/FormSelectField';
import { FormPhotoListField } from '../shared/photos/FormPhotoListField';
import { hasUndersideLayer, type ProductFormValues } from './productFormValues';

const MAX_PHOTO_COUNT = 10;

export function ProductDetailsFields({ control }: { control: Control<ProductFormValues> }) {
  const { t } = useTranslation();
  const category = useWatch({ control, name: 'category' });

  return (
    <>
      <FormPhotoListField
        control={control}
        name="photos"
        label={t('staffProducts.fields.photos')}
        hint={t('staffProducts.fields.photosHint')}
        maxCount={MAX_PHOTO_COUNT}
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
      <FormSelectField
        control={control}
        name="category"
        rules={createRequiredRules()}
        label={t('staffProducts.fields.category')}
        options={createCategoryOptions(t)}
      />
      <FormTextField
        control={control}
        name="description"
        label={t('staffProducts.fields.description')}
        maxLength={4000}
        multiline
      />
      {hasUndersideLayer(category) && (
        <FormPhotoListField
          control={control}
          name="undersidePhotos"
          label={t('staffProducts.fields.underside')}
          hint={t('staffProducts.fields.undersideHint')}
          maxCount={1}
        />
      )}
    </>
  );
}
