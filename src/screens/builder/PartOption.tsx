import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../api/client';
import { Chip } from '../../components/Chip';
import { OptionCard } from '../../components/OptionRow';
import { Row } from '../../components/Row';
import { spacing } from '../../constants/theme';
import { selectPart, useBuilderDraftStore } from '../../stores/builderDraft';
import { FitTag } from './FitTag';
import { PartSummary } from './PartSummary';

/** One product. It offers its best-fitting size, and the others once it is selected. */
export const PartOption = memo(function PartOption({ option }: { option: Schemas['BuilderOption'] }) {
  const { t } = useTranslation();
  const { bestVariant, variants } = option;
  const selectedVariant = useBuilderDraftStore(({ selection }) =>
    variants.find((variant) => variant.variantId === selection[variant.slot]),
  );
  const part = selectedVariant ?? bestVariant;

  return (
    <View>
      <OptionCard isSelected={selectedVariant !== undefined} onPress={() => selectPart(part.slot, part.variantId)}>
        <PartSummary part={part} tag={<FitTag fit={part.fit} />} reason={t(`builder.fitReasons.${part.fit.reason}`)} />
      </OptionCard>
      {selectedVariant && variants.length > 1 && (
        <Row gap={spacing.sm} style={styles.sizes}>
          {variants.map(({ variantId, label, slot }) => (
            <Chip
              key={variantId}
              label={label}
              isSelected={variantId === part.variantId}
              onPress={() => selectPart(slot, variantId)}
            />
          ))}
        </Row>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  sizes: { flexWrap: 'wrap', paddingTop: spacing.sm, paddingHorizontal: spacing.xs },
});
