import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from '../../../components/FieldFrame';
import { arePhotosUploaded, type PhotoItem } from '../../../lib/photoItems';
import { PhotoListField } from './PhotoListField';

interface FormPhotoListFieldProps<Values extends FieldValues> extends Omit<FieldProps, 'error'> {
  control: Control<Values>;
  name: FieldPath<Values>;
  maxCount: number;
  /** The error for an empty list. Without it, the photos are optional. */
  requiredMessage?: string;
}

/** A PhotoListField bound to a `PhotoItem[]` field of react-hook-form. It is valid once every photo is uploaded. */
export function FormPhotoListField<Values extends FieldValues>(props: FormPhotoListFieldProps<Values>) {
  const { control, name, requiredMessage, ...fieldProps } = props;
  const { t } = useTranslation();

  function validatePhotos(photos: PhotoItem[]) {
    if (photos.length === 0) return requiredMessage;
    return arePhotosUploaded(photos) || t('media.notUploaded');
  }

  const { field, fieldState } = useController({ control, name, rules: { validate: validatePhotos } });
  return (
    <PhotoListField {...fieldProps} photos={field.value} error={fieldState.error?.message} onChange={field.onChange} />
  );
}
