import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AnimatedPressable } from '../../../components/AnimatedPressable';
import { AppText } from '../../../components/AppText';
import { cardStyle } from '../../../components/Card';
import { FieldFrame } from '../../../components/FieldFrame';
import { IconCircle } from '../../../components/IconCircle';
import { Row } from '../../../components/Row';
import { SPOT_TYPE_ACCENTS, SPOT_TYPES } from '../../../constants/spotTypes';
import { colors, radii, spacing } from '../../../constants/theme';
import type { SpotFormValues } from '../../../stores/spotDraft';

export function TypeField({ control }: { control: Control<SpotFormValues> }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name: 'type',
    rules: { required: t('spots.form.typeRequired') },
  });
  return (
    <FieldFrame label={t('spots.form.type')} error={fieldState.error?.message}>
      <Row role="radiogroup" aria-label={t('spots.form.type')} gap={spacing.sm}>
        {SPOT_TYPES.map((type) => (
          <AnimatedPressable
            key={type}
            role="radio"
            aria-checked={type === field.value}
            onPress={() => field.onChange(type)}
            style={[cardStyle, styles.tile, type === field.value && styles.selectedTile]}
          >
            <IconCircle icon={type} accent={SPOT_TYPE_ACCENTS[type]} size={36} isFilled={type === field.value} />
            <AppText variant="tagLabel" numberOfLines={1} adjustsFontSizeToFit>
              {t(`spots.types.${type}`)}
            </AppText>
          </AnimatedPressable>
        ))}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'center', gap: 6, paddingVertical: 10, borderRadius: radii.thumbnail, borderWidth: 1.5 },
  selectedTile: { borderColor: colors.textPrimary, backgroundColor: colors.surfaceRaised },
});
