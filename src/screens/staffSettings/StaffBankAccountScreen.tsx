import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRemoveBankAccountMutation, useSaveBankAccountMutation, type ShopSettings } from '../../api/staffSettings';
import { ActionBar } from '../../components/ActionBar';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ScrollBody } from '../../components/ScrollBody';
import { FormTextField } from '../../components/TextField';
import { createRequiredRules } from '../../i18n/textRules';
import { formatIban, ibanInputProps } from '../../lib/iban';
import { showErrorToast } from '../../stores/overlays';
import { DestructiveButton } from '../shared/DestructiveButton';
import { useFormSubmit } from '../shared/useFormSubmit';
import { SettingsFrame } from './SettingsFrame';

function BankAccountForm({ settings: { bankAccount, seller } }: { settings: ShopSettings }) {
  const { t } = useTranslation();
  const form = useForm({
    defaultValues: {
      bankName: bankAccount?.bankName ?? '',
      accountHolder: bankAccount?.accountHolder ?? seller?.tradeName ?? '',
      iban: formatIban(bankAccount?.iban ?? ''),
    },
  });
  const saveMutation = useSaveBankAccountMutation();
  const removeMutation = useRemoveBankAccountMutation();
  const { submitForm, leaveWithToast } = useFormSubmit(form, saveMutation, (values) => values);

  return (
    <>
      <ScrollBody>
        <AppText color="textSecondary">{t('staffSettings.bank.introduction')}</AppText>
        <FormTextField
          control={form.control}
          name="bankName"
          rules={createRequiredRules(2)}
          label={t('staffSettings.bank.bankName')}
          maxLength={80}
          autoCapitalize="words"
        />
        <FormTextField
          control={form.control}
          name="accountHolder"
          rules={createRequiredRules(2)}
          label={t('staffSettings.bank.accountHolder')}
          maxLength={150}
          autoCapitalize="words"
        />
        <FormTextField
          {...ibanInputProps}
          control={form.control}
          name="iban"
          rules={createRequiredRules()}
          label="IBAN"
        />
        {bankAccount && (
          <DestructiveButton
            label={t('staffSettings.bank.remove')}
            confirmation={{
              title: t('staffSettings.bank.removeTitle'),
              message: t('staffSettings.bank.removeBody'),
              confirmLabel: t('common.remove'),
            }}
            isLoading={removeMutation.isPending}
            onConfirm={() =>
              removeMutation.mutate(undefined, {
                onSuccess: () => leaveWithToast(t('staffSettings.bank.removed')),
                onError: showErrorToast,
              })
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

export function StaffBankAccountScreen() {
  const { t } = useTranslation();
  return (
    <SettingsFrame title={t('staffSettings.bank.title')}>
      {(settings) => <BankAccountForm settings={settings} />}
    </SettingsFrame>
  );
}
