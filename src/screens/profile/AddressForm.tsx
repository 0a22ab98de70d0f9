import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSaveAddressMutation, type Address, type Province } from '../../api/addresses';
import { useCurrentUser } from '../../api/session';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { ScrollBody } from '../../components/ScrollBody';
import { FormTextField } from '../../components/TextField';
import { NEXT_FIELD_PROPS, PHONE_INPUT_PROPS } from '../../constants/inputProps';
import { createRequiredRules } from '../../i18n/textRules';
import { extractDigits } from '../../lib/text';
import { useFormSubmit } from '../shared/useFormSubmit';
import { createAddressValues } from './addressValues';
import { ProvinceFields } from './ProvinceFields';

const POSTAL_CODE_LENGTH = 5;

export function AddressForm({ address, provinces }: { address: Address | undefined; provinces: Province[] }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: createAddressValues(address, useCurrentUser()) });
  const { control } = form;
  const saveAddress = useSaveAddressMutation(address?.id);
  const { submitForm } = useFormSubmit(form, saveAddress, (values) => values);

  return (
    <>
      <ScrollBody>
        <FormTextField
          control={control}
          name="fullName"
          rules={createRequiredRules(2)}
          label={t('profile.address.fullName')}
          maxLength={80}
          autoComplete="name"
          autoCapitalize="words"
          {...NEXT_FIELD_PROPS}
          onSubmitEditing={() => form.setFocus('phone')}
        />
        <FormTextField
          {...PHONE_INPUT_PROPS}
          control={control}
          name="phone"
          rules={createRequiredRules()}
          label={t('auth.phone.label')}
          hint={t('profile.address.phoneHint')}
        />
        <ProvinceFields control={control} provinces={provinces} />
        <FormTextField
          control={control}
          name="line"
          rules={createRequiredRules(5)}
          label={t('profile.address.line')}
          placeholder={t('profile.address.linePlaceholder')}
          maxLength={250}
          multiline
          autoComplete="street-address"
          autoCapitalize="words"
        />
        <FormTextField
          control={control}
          name="postalCode"
          label={t('profile.address.postalCode')}
          formatText={(text) => extractDigits(text).slice(0, POSTAL_CODE_LENGTH)}
          inputMode="numeric"
          autoComplete="postal-code"
        />
      </ScrollBody>
      <ActionBar>
        <Button label={t('profile.address.save')} isLoading={saveAddress.isPending} onPress={submitForm} />
      </ActionBar>
    </>
  );
}
