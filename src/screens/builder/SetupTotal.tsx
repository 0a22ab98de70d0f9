import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Setup } from '../../api/builder';
import { AppText } from '../../components/AppText';
import { formatKurus } from '../../lib/money';

export function SetupTotal({ setup, isOutdated = false }: { setup: Setup; isOutdated?: boolean }) {
  const { t } = useTranslation();
  const { cartVariantIds, totalKurus, earnedPoints } = setup;
  return (
    <View accessible aria-live="polite" aria-busy={isOutdated} style={styles.total}>
      <AppText variant="caption" color="textMuted">
        {t('builder.total', { count: cartVariantIds.length })}
      </AppText>
      <AppText variant="priceLarge" color={isOutdated ? 'textMuted' : 'textPrimary'} style={styles.amount}>
        {formatKurus(totalKurus)}
      </AppText>
      <AppText variant="tabLabel" color={earnedPoints > 0 ? 'accentMustard' : 'textMuted'}>
        {t('builder.points', { count: earnedPoints })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  total: { minWidth: 124, marginVertical: -4 },
  amount: { lineHeight: 26 },
});
