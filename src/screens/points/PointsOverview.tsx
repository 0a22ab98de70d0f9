import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PointsSummary } from '../../api/points';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { spacing } from '../../constants/theme';
import { formatCouponExpiry, formatCouponTitle } from '../../i18n/coupons';
import { PointsCard } from './PointsCard';
import { RewardCard } from './RewardCard';
import { REWARD_STYLES } from './rewardStyles';

/** Everything above the history rows. */
export function PointsOverview({ summary }: { summary: PointsSummary }) {
  const { t } = useTranslation();
  const { pendingPoints, rewards, coupons } = summary;
  return (
    <View style={styles.overview}>
      <PointsCard summary={summary} />
      {pendingPoints > 0 && (
        <RowGroup>
          <ListRow
            icon="sparkles"
            accent="accentMustard"
            title={t('points.pending', { count: pendingPoints })}
            subtitle={t('points.pendingBody')}
          />
        </RowGroup>
      )}
      <View>
        <SectionHeader title={t('points.rewards')} />
        <View style={styles.rewards}>
          {rewards.map((reward) => (
            <RewardCard key={reward.kind} reward={reward} summary={summary} />
          ))}
        </View>
      </View>
      {coupons.length > 0 && (
        <View>
          <SectionHeader title={t('points.coupons')} />
          <RowGroup>
            {coupons.map((coupon) => (
              <ListRow
                key={coupon.id}
                {...REWARD_STYLES[coupon.kind]}
                title={formatCouponTitle(coupon)}
                subtitle={formatCouponExpiry(coupon)}
              />
            ))}
          </RowGroup>
        </View>
      )}
      <SectionHeader title={t('points.history')} />
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.md },
  rewards: { flexDirection: 'row', gap: spacing.md },
});
