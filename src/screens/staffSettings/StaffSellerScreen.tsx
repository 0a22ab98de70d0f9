import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSaveSellerMutation, type ShopSettings } from '../../api/staffSettings';
import { ActionBar } from '../../components/ActionBar';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FormSectionHeader } from '../../components/FormSectionHeader';
import { ScrollBody } from '../../components/ScrollBody';
import { FormTextField } from '../../components/TextField';
import { EMAIL_INPUT_PROPS, PHONE_INPUT_PROPS } from '../../constants/inputProps';
import { createRequiredRules } from '../../i18n/textRules';
import { toCarrierOptions } from '../shared/carrierOptions';
import { FormSelectField } from '../shared/FormSelectField';
import { useFormSubmit } from '../shared/useFormSubmit';
import { toSellerBody, toSellerFormValues } from './sellerFormValues';
import { SettingsFrame } from './SettingsFrame';

type SellerField = keyof NonNullable<ShopSettings['seller']>;

function SellerForm({ settings }: { settings: ShopSettings }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: toSellerFormValues(settings) });
  const { control } = form;
  const saveMutation = useSaveSellerMutation();
  const { submitForm } = useFormSubmit(form, saveMutation, toSellerBody);

  const bindRequiredField = (name: SellerField, minLength?: number) => ({
    control,
    name,
    label: t(`profile.seller.${name}`),
    rules: createRequiredRules(minLength),
  });
  const bindOptionalField = (name: SellerField) => ({
    control,
    name,
    label: t('staffSettings.optionalLabel', { label: t(`profile.seller.${name}`) }),
  });
  const carrierOptions = toCarrierOptions(settings.carriers, settings.returnCarrier?.id);

  return (
    <>
      <ScrollBody>
        <AppText color="textSecondary">{t('staffSettings.seller.introduction')}</AppText>
        <FormTextField {...bindRequiredField('tradeName', 2)} maxLength={150} autoCapitalize="words" />
        <FormTextField {...bindRequiredField('address', 10)} maxLength={300} multiline />
        <FormTextField {...bindRequiredField('phone')} {...PHONE_INPUT_PROPS} placeholder="0216 XXX XX XX" />
        <FormTextField {...bindRequiredField('email')} {...EMAIL_INPUT_PROPS} />
        <FormSectionHeader title={t('staffSettings.seller.registrationSection')} />
        <FormTextField {...bindRequiredField('taxOffice', 2)} maxLength={60} autoCapitalize="words" />
        <FormTextField {...bindRequiredField('taxNumber')} maxLength={32} inputMode="numeric" />
        <FormTextField {...bindOptionalField('mersisNumber')} maxLength={32} inputMode="numeric" />
        <FormTextField {...bindOptionalField('kepAddress')} {...EMAIL_INPUT_PROPS} autoComplete="off" />
        <FormTextField {...bindOptionalField('chamber')} maxLength={100} autoCapitalize="words" />
        <FormSectionHeader title={t('staffSettings.seller.returnsSection')} />
        <FormSelectField
          control={control}
          name="returnCarrierId"
          rules={createRequiredRules()}
          label={t('staffSettings.seller.returnCarrier')}
          hint={t('staffSettings.seller.returnCarrierHint')}
          options={carrierOptions}
        />
      </ScrollBody>
      <ActionBar>
        <Button label={t('common.save')} isLoading={saveMutation.isPending} onPress={submitForm} />
      </ActionBar>
    </>
  );
}

export function StaffSellerScreen() {
  const { t } = useTranslation();
  return (
    <SettingsFrame title={t('staffSettings.seller.title')}>
      {(settings) => <SellerForm settings={settings} />}
    </SettingsFrame>
  );
}
