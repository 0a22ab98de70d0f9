import type { ReactNode } from 'react';
import { useFormState, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../../api/connectivity';
import type { SpotEdit } from '../../../api/spots';
import { ActionBar } from '../../../components/ActionBar';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { FieldError } from '../../../components/FieldFrame';
import { ScrollBody } from '../../../components/ScrollBody';
import { FormTextField } from '../../../components/TextField';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { hasErrorCode } from '../../../lib/ApiError';
import type { SpotFormValues } from '../../../stores/spotDraft';
import { FormPhotoListField } from '../../shared/photos/FormPhotoListField';
import { PositionField } from './PositionField';
import { RoughnessField } from './RoughnessField';
import { resetExpiredPhotos, toSpotContent } from './spotFormValues';
import { TypeField } from './TypeField';

const MAX_PHOTO_COUNT = 5;
const MIN_NAME_LENGTH = 3;
const MAX_LENGTHS = { name: 60, description: 500, surfaceNotes: 200 };

interface SpotFormProps {
  form: UseFormReturn<SpotFormValues>;
  /** The edited spot. */
  spotId?: string;
  submitLabel: string;
  offlineMessage: string;
  showsRules: boolean;
  /** Shown above the fields. */
  notice?: ReactNode;
  onSubmit: (content: SpotEdit) => Promise<void>;
}

export function SpotForm({ form, spotId, submitLabel, offlineMessage, showsRules, notice, onSubmit }: SpotFormProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { control } = form;
  const { errors, isSubmitting } = useFormState({ control });
  // A field's own error may be scrolled out of view, so the first one is repeated above the button.
  const firstError = errors.root ?? errors.photos ?? errors.name ?? errors.type ?? errors.position;

  function showSubmitError(error: unknown) {
    if (hasErrorCode(error, 'media_not_found')) {
      form.setValue('photos', resetExpiredPhotos(form.getValues('photos'), error.details.missingIds as string[]));
      form.setError('root', { message: t('spots.form.photosExpired') });
      return;
    }
    // This message is read after the connection has returned, when "You are offline" would be wrong.
    const message = hasErrorCode(error, 'offline') ? t('spots.form.connectionLost') : getErrorMessage(error);
    form.setError('root', { message });
  }

  const submitForm = form.handleSubmit((values) => onSubmit(toSpotContent(values)).catch(showSubmitError));

  return (
    <>
      <ScrollBody>
        {notice}
        <FormPhotoListField
          control={control}
          name="photos"
          label={t('spots.form.photos')}
          hint={t('spots.form.photosHint')}
          requiredMessage={t('spots.form.photosRequired')}
          maxCount={MAX_PHOTO_COUNT}
        />
        <FormTextField
          control={control}
          name="name"
          rules={{
            validate: (_name, { name }) => name.trim().length >= MIN_NAME_LENGTH || t('spots.form.nameTooShort'),
          }}
          label={t('spots.form.name')}
          placeholder={t('spots.form.namePlaceholder')}
          maxLength={MAX_LENGTHS.name}
          hasCounter
          autoCapitalize="words"
          returnKeyType="done"
        />
        <TypeField control={control} />
        <PositionField control={control} spotId={spotId} />
        <FormTextField
          control={control}
          name="description"
          label={t('spots.form.description')}
          placeholder={t('spots.form.descriptionPlaceholder')}
          maxLength={MAX_LENGTHS.description}
          hasCounter
          multiline
        />
        <RoughnessField control={control} />
        <FormTextField
          control={control}
          name="surfaceNotes"
          label={t('spots.form.surfaceNotes')}
          placeholder={t('spots.form.surfaceNotesPlaceholder')}
          maxLength={MAX_LENGTHS.surfaceNotes}
          hasCounter
          multiline
        />
        {showsRules && (
          <AppText variant="caption" color="textMuted">
            {t('spots.form.rules')}
          </AppText>
        )}
      </ScrollBody>
      <ActionBar>
        {/* A banner above the fields would move them each time that the connection drops. */}
        {isOffline ? (
          <AppText role="status" variant="caption" color="accentMustard" align="center">
            {offlineMessage}
          </AppText>
        ) : (
          <FieldError message={firstError?.message} />
        )}
        <Button
          label={isOffline ? t('errors.offline') : submitLabel}
          isDisabled={isOffline}
          isLoading={isSubmitting}
          onPress={() => void submitForm()}
        />
      </ActionBar>
    </>
  );
}
