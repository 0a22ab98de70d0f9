import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BoardPart } from '../../api/builder';
import type { Schemas } from '../../api/client';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { OptionCard } from '../../components/OptionRow';
import { RemoteImage } from '../../components/RemoteImage';
import { Row } from '../../components/Row';
import { colors, radii, spacing } from '../../constants/theme';
import { formatKurus } from '../../lib/money';
import { useIsLargeText } from '../../lib/useIsLargeText';
import { selectPart, useBuilderDraftStore } from '../../stores/builderDraft';
import { FitTag } from './FitTag';

/** One product in its best-fitting size. Once it is selected, it explains the fit in full and offers its other sizes. */
export const PartOption = memo(function PartOption({ option }: { option: Schemas['BuilderOption'] }) {
  const { bestVariant, variants } = option;
  const selectedVariant = useBuilderDraftStore(({ selection }) =>
    variants.find((variant) => variant.variantId === selection[variant.slot]),
  );
  const titleLineCount = useIsLargeText() ? 2 : 1;
  const part = selectedVariant ?? bestVariant;

  return (
    <View style={styles.option}>
      <OptionCard isSelected={selectedVariant !== undefined} onPress={() => selectPart(part.slot, part.variantId)}>
        <RemoteImage image={part.image} size="small" style={styles.image} />
        <View style={styles.texts}>
          <Row gap={6}>
            <AppText variant="label" numberOfLines={selectedVariant ? undefined : titleLineCount} style={styles.title}>
              {part.brand} {part.title}
            </AppText>
            {variants.length > 1 && !selectedVariant && (
              <AppText variant="caption" color="textSecondary" numberOfLines={1} style={styles.size}>
                {part.label}
              </AppText>
            )}
          </Row>
          <View style={styles.facts}>
            <FitTag part={part} />
            <AppText variant="price" color={part.previousPriceKurus ? 'accentCoral' : 'textPrimary'}>
              {formatKurus(part.priceKurus)}
            </AppText>
          </View>
        </View>
      </OptionCard>
      {selectedVariant && <SelectionDetails part={selectedVariant} variants={variants} />}
    </View>
  );
});

function SelectionDetails({ part, variants }: { part: BoardPart; variants: BoardPart[] }) {
  const { t } = useTranslation();
  return (
    <View style={styles.details}>
      <AppText variant="caption" color="textSecondary">
        <AppText variant="tagLabel">{part.label} · </AppText>
        {t(`builder.fitReasons.${part.fit.reason}`)}
      </AppText>
      {variants.length > 1 && (
        <ChipGroup>
          {variants.map(({ variantId, label, slot }) => (
            <Chip
              key={variantId}
              label={label}
              isSelected={variantId === part.variantId}
              onPress={() => selectPart(slot, variantId)}
            />
          ))}
        </ChipGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  option: { borderRadius: radii.card, backgroundColor: colors.surface },
  image: { width: 54, height: 54, marginLeft: -6, marginVertical: -2, borderRadius: radii.input },
  texts: { flex: 1, gap: spacing.xs, marginVertical: -2, marginLeft: -2, marginRight: -4 },
  title: { flexShrink: 1 },
  size: { maxWidth: '40%', flexShrink: 0 },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  details: { gap: spacing.sm, paddingVertical: 10, paddingHorizontal: 14 },
});
