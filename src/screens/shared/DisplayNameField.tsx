import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/TextField';
import { createRequiredRules } from '../../i18n/textRules';

interface DisplayNameFieldProps {
  control: Control<{ displayName: string }>;
  autoFocus?: boolean;
  onSubmitEditing: () => void;
}

export function DisplayNameField(props: DisplayNameFieldProps) {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...props}
      name="displayName"
      rules={createRequiredRules(2)}
      label={t('auth.displayName')}
      hint={t('auth.displayNameHint')}
      maxLength={40}
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="done"
    />
  );
}
