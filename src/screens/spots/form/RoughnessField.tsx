import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '../../../components/Chip';
import { FieldFrame } from '../../../components/FieldFrame';
import { Row } from '../../../components/Row';
import { spacing } from '../../../constants/theme';
import type { SpotFormValues } from '../../../stores/spotDraft';

const ROUGHNESSES = ['smooth', 'medium', 'rough'] as const;

/** Pressing the selected chip clears the field. */
export function RoughnessField({ control }: { control: Control<SpotFormValues> }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'roughness' });
  return (
    <FieldFrame label={t('spots.form.roughness')} hint={t('spots.form.roughnessHint')}>
      <Row gap={spacing.sm} style={styles.chips}>
        {ROUGHNESSES.map((roughness) => (
          <Chip
            key={roughness}
            label={t(`spots.roughness.${roughness}`)}
            isSelected={roughness === field.value}
            onPress={() => field.onChange(roughness === field.value ? null : roughness)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chips: { flexWrap: 'wrap' },
});
