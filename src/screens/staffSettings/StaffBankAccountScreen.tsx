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
import { confirmAction, showErrorToast } from '../../stores/overlays';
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
  const saveAccount = useSaveBankAccountMutation();
  const removeAccount = useRemoveBankAccountMutation();
  const { submitForm, leaveScreen } = useFormSubmit(form, saveAccount, (values) => values);

  async function confirmRemoval() {
    const isConfirmed = await confirmAction({
      title: t('staffSettings.bank.removeTitle'),
      message: t('staffSettings.bank.removeBody'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) removeAccount.mutate(undefined, { onSuccess: () => leaveScreen(), onError: showErrorToast });
  }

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
          <Button
            variant="destructive"
            isCompact
            label={t('staffSettings.bank.remove')}
            isLoading={removeAccount.isPending}
            onPress={() => void confirmRemoval()}
          />
        )}
      </ScrollBody>
      <ActionBar>
        <Button label={t('common.save')} isLoading={saveAccount.isPending} onPress={submitForm} />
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
