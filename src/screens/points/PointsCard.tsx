import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { PointsSummary } from '../../api/points';
import { AppText } from '../../components/AppText';
import { ILLUSTRATIONS } from '../../constants/illustrations';
import { colors, radii, spacing } from '../../constants/theme';
import { formatInteger, formatKurus } from '../../lib/money';

const RAMP_SURFACE_PATH = 'M0 129 C90 127 160 80 167 1 H206';
const MAX_DISPLAY_SIZE_BALANCE = 999;

export function PointsCard({ summary: { balance, kurusPerPoint } }: { summary: PointsSummary }) {
  const { t } = useTranslation();
  return (
    <LinearGradient
      colors={[colors.pointsCardStart, colors.pointsCardEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      <View aria-hidden style={styles.ramp}>
        <Svg width={205} height={128}>
          <Path d={`${RAMP_SURFACE_PATH} V129 Z`} fill={colors.pointsCardRamp} />
          <Path d={RAMP_SURFACE_PATH} fill="none" stroke={colors.textPrimary} strokeWidth={2.5} />
        </Svg>
      </View>
      <Image source={ILLUSTRATIONS.pointsCardBoard} accessibilityLabel="" contentFit="contain" style={styles.board} />
      <View accessible role="group" aria-label={t('points.balance', { count: balance })}>
        <AppText variant="overline" color="onAccent">
          {t('points.cardTitle')}
        </AppText>
        <AppText
          variant="display"
          color="onAccent"
          maxFontSizeMultiplier={1}
          style={[styles.balance, balance > MAX_DISPLAY_SIZE_BALANCE && styles.longBalance]}
        >
          {formatInteger(balance)}
        </AppText>
      </View>
      <AppText variant="chipLabel" color="onAccent" style={styles.rule}>
        {t('points.earningRule', { amount: formatKurus(kurusPerPoint) })}
      </AppText>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 184,
    justifyContent: 'space-between',
    gap: spacing.md,
    padding: spacing.screen,
    borderRadius: radii.hero,
    overflow: 'hidden',
  },
  ramp: { position: 'absolute', right: 0, bottom: 0 },
  board: { position: 'absolute', top: 0, right: 28, width: '48%', height: 176 },
  balance: { marginTop: spacing.xs },
  longBalance: { fontSize: 48 },
  rule: { maxWidth: 124 },
});
