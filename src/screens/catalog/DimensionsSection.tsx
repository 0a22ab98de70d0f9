import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ProductVariant } from '../../api/products';
import { AppText } from '../../components/AppText';
import { cardStyle } from '../../components/Card';
import { Row } from '../../components/Row';
import { SectionHeader } from '../../components/SectionHeader';
import { radii, spacing } from '../../constants/theme';
import { DIMENSION_NAMES, formatDimension, type DimensionName } from '../../lib/dimensions';
import { SizeGuideSheet } from './SizeGuideSheet';

function formatRange(name: DimensionName, values: number[]): string {
  const bounds = new Set([Math.min(...values), Math.max(...values)]);
  return [...bounds].map((value) => formatDimension(name, value)).join(' – ');
}

/** The dimensions of one variant, or their ranges over several. Empty when the variants have none. */
export function DimensionsSection({ variants }: { variants: ProductVariant[] }) {
  const { t } = useTranslation();
  const [isGuideOpen, setIsGuideOpen] = useState(false);
  const facts = DIMENSION_NAMES.map((name) => ({
    name,
    values: variants.flatMap((variant) => variant.dimensions[name] ?? []),
  })).filter(({ values }) => values.length > 0);
  if (facts.length === 0) return null;

  return (
    <View>
      <SectionHeader
        title={t('catalog.product.dimensions')}
        action={{ label: t('catalog.sizeGuide.title'), onPress: () => setIsGuideOpen(true) }}
      />
      <Row gap={spacing.sm} style={styles.facts}>
        {facts.map(({ name, values }) => (
          <View key={name} accessible style={[cardStyle, styles.fact]}>
            <AppText variant="caption" color="textMuted">
              {t(`catalog.dimensions.${name}`)}
            </AppText>
            <AppText variant="button">{formatRange(name, values)}</AppText>
          </View>
        ))}
      </Row>
      <SizeGuideSheet
        isOpen={isGuideOpen}
        dimensionNames={facts.map(({ name }) => name)}
        onClose={() => setIsGuideOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { flexWrap: 'wrap', alignItems: 'stretch' },
  fact: { flexGrow: 1, flexBasis: '40%', gap: spacing.xs, padding: 14, borderRadius: radii.thumbnail },
});
