import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Province } from '../../api/addresses';
import { FieldRow } from '../../components/FieldRow';
import { createRequiredRules } from '../../i18n/textRules';
import { SelectField } from '../shared/SelectField';
import type { AddressValues } from './addressValues';

const toOption = (name: string) => ({ value: name, title: name });

export function ProvinceFields({ control, provinces }: { control: Control<AddressValues>; provinces: Province[] }) {
  const { t } = useTranslation();
  const city = useController({ control, name: 'city', rules: createRequiredRules() });
  const district = useController({ control, name: 'district', rules: createRequiredRules() });
  const districts = provinces.find((province) => province.name === city.field.value)?.districts ?? [];

  function changeCity(name: string) {
    if (name === city.field.value) return;
    city.field.onChange(name);
    district.field.onChange('');
  }

  return (
    <FieldRow>
      <SelectField
        label={t('profile.address.city')}
        options={provinces.map((province) => toOption(province.name))}
        value={city.field.value}
        error={city.fieldState.error?.message}
        onChange={changeCity}
      />
      <SelectField
        label={t('profile.address.district')}
        options={districts.map(toOption)}
        value={district.field.value}
        error={district.fieldState.error?.message}
        isDisabled={districts.length === 0}
        onChange={district.field.onChange}
      />
    </FieldRow>
  );
}
