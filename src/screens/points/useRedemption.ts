import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRedeemMutation, type Coupon, type PointsSummary, type Reward } from '../../api/points';
import { hasErrorCode } from '../../lib/ApiError';
import { selectCoupon } from '../../stores/cart';
import { showToast } from '../../stores/overlays';

/** Redeems a reward and announces its coupon, also when the response is lost and a later summary reveals the coupon. */
export function useRedemption(kind: Reward['kind'], { balance, coupons }: PointsSummary) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mutation = useRedeemMutation(kind, balance);
  const [previousCouponIds, setPreviousCouponIds] = useState<string[]>([]);
  const unannouncedCoupon = hasErrorCode(mutation.error, 'offline')
    ? coupons.find((coupon) => coupon.kind === kind && !previousCouponIds.includes(coupon.id))
    : undefined;

  function announceCoupon(coupon: Coupon) {
    selectCoupon(coupon.id);
    showToast(t('points.redeemed'), { label: t('points.viewCart'), onPress: () => navigation.navigate('Cart') });
  }

  const recoverCoupon = useEffectEvent((coupon: Coupon) => {
    mutation.reset();
    announceCoupon(coupon);
  });
  useEffect(() => {
    if (unannouncedCoupon) recoverCoupon(unannouncedCoupon);
  }, [unannouncedCoupon]);

  function redeemReward() {
    setPreviousCouponIds(coupons.map(({ id }) => id));
    mutation.mutate(undefined, { onSuccess: announceCoupon });
  }

  return { redeemReward, isRedeeming: mutation.isPending };
}
