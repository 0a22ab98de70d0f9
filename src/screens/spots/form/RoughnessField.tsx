import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/Chip';
import { ChipGroup } from '../../../components/ChipGroup';
import { FieldFrame } from '../../../components/FieldFrame';
import type { SpotFormValues } from '../../../stores/spotDraft';

const ROUGHNESSES = ['smooth', 'medium', 'rough'] as const;

/** Pressing the selected chip clears the field. */
export function RoughnessField({ control }: { control: Control<SpotFormValues> }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'roughness' });
  return (
    <FieldFrame label={t('spots.form.roughness')} hint={t('spots.form.roughnessHint')}>
      <ChipGroup>
        {ROUGHNESSES.map((roughness) => (
          <Chip
            key={roughness}
            label={t(`spots.roughness.${roughness}`)}
            isSelected={roughness === field.value}
            onPress={() => field.onChange(roughness === field.value ? null : roughness)}
          />
        ))}
      </ChipGroup>
    </FieldFrame>
  );
}
