import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../api/client';
import { AppText } from '../../components/AppText';
import { IconCircle } from '../../components/IconCircle';
import { OptionCard } from '../../components/OptionRow';
import { formatCouponExpiry, formatCouponTitle } from '../../i18n/coupons';
import { formatKurus } from '../../lib/money';

type Coupon = Schemas['QuoteCoupon'];

interface CouponOptionProps {
  coupon: Coupon;
  isSelected: boolean;
  onPress: () => void;
}

/** A coupon with its effect on this cart. One that would not lower the total is disabled and says why. */
export function CouponOption({ coupon, isSelected, onPress }: CouponOptionProps) {
  const { t } = useTranslation();
  const { kind, problem, savingKurus } = coupon;

  return (
    <OptionCard isSelected={isSelected} isDisabled={problem !== null} onPress={onPress}>
      <IconCircle icon={kind === 'amount' ? 'ticket' : 'cube'} accent={problem ? 'textSecondary' : 'accentMustard'} />
      <View style={styles.texts}>
        <AppText variant="rowLabel" color={problem ? 'textMuted' : 'textPrimary'}>
          {formatCouponTitle(coupon)}
        </AppText>
        <AppText variant="tagLabel" color={problem ? 'textSecondary' : 'accentLime'}>
          {problem ? t(`cart.couponProblem.${problem}`) : t('cart.couponSaving', { amount: formatKurus(savingKurus) })}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {formatCouponExpiry(coupon)}
        </AppText>
      </View>
    </OptionCard>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: 2 },
});
