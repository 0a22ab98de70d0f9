import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PointsSummary, Reward } from '../../api/points';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { cardStyle } from '../../components/Card';
import { IconCircle } from '../../components/IconCircle';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import { colors, radii, spacing } from '../../constants/theme';
import { formatKurus } from '../../lib/money';
import { confirmAction } from '../../stores/overlays';
import { REWARD_STYLES } from './rewardStyles';
import { useRedemption } from './useRedemption';

const NOTCH_SIZE = 16;

export function RewardCard({ reward, summary }: { reward: Reward; summary: PointsSummary }) {
  const { t } = useTranslation();
  const { kind, costPoints, missingPoints, validityDays } = reward;
  const { redeemReward, isRedeeming } = useRedemption(kind, summary);
  const title = t(`points.rewardTitle.${kind}`, { amount: formatKurus(reward.amountKurus ?? 0) });

  async function confirmRedemption() {
    const isConfirmed = await confirmAction({
      title: t('points.confirmTitle', { count: costPoints }),
      message: t('points.confirmBody', { reward: title, dayCount: validityDays }),
      confirmLabel: t('points.confirm'),
    });
    if (isConfirmed) redeemReward();
  }

  return (
    <View style={styles.card}>
      <View style={styles.description}>
        <Row gap={spacing.xs} style={styles.costRow}>
          <IconCircle {...REWARD_STYLES[kind]} />
          <AppText variant="chipLabel" color="accentMustard" align="right" style={styles.cost}>
            {t('points.balance', { count: costPoints })}
          </AppText>
        </Row>
        <AppText variant="button">{title}</AppText>
        <AppText variant="caption" color="textMuted" style={styles.validity}>
          {t('points.validity', { count: validityDays })}
        </AppText>
        <ProgressBar
          progress={summary.balance / costPoints}
          label={t('points.progress', { reward: title })}
          accent="accentMustard"
        />
      </View>
      <View style={styles.perforation}>
        <View style={styles.notch} />
        <View style={styles.dashClip}>
          <View style={styles.dashes} />
        </View>
        <View style={styles.notch} />
      </View>
      <Button
        isCompact
        label={missingPoints > 0 ? t('points.missing', { count: missingPoints }) : t('points.redeem')}
        accessibilityLabel={missingPoints > 0 ? undefined : t('points.redeemReward', { reward: title })}
        isDisabled={missingPoints > 0}
        isLoading={isRedeeming}
        onPress={() => void confirmRedemption()}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...cardStyle, flex: 1 },
  description: { flexGrow: 1, gap: 2, padding: 14, paddingBottom: spacing.sm },
  costRow: { marginBottom: spacing.sm },
  cost: { flex: 1 },
  validity: { flexGrow: 1, marginBottom: spacing.sm },
  perforation: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -NOTCH_SIZE / 2 },
  notch: { width: NOTCH_SIZE, height: NOTCH_SIZE, borderRadius: radii.full, backgroundColor: colors.background },
  // iOS dashes a border only when all four sides have one, so three sides are clipped away.
  dashClip: { flex: 1, height: 1, overflow: 'hidden' },
  dashes: { height: 4, borderWidth: 1, borderStyle: 'dashed', borderColor: colors.borderStrong },
  button: { margin: spacing.md, marginTop: 6, paddingHorizontal: spacing.sm },
});
