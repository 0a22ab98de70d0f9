import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Quote } from '../../api/cart';
import { AnimatedPressable } from '../../components/AnimatedPressable';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { ListRow, RowContent, rowStyle } from '../../components/ListRow';
import { Row } from '../../components/Row';
import { spacing } from '../../constants/theme';
import { formatCouponTitle } from '../../i18n/coupons';
import { selectCoupon } from '../../stores/cart';
import { useIsSignedIn } from '../../stores/session';
import { Sheet } from '../shared/Sheet';
import { useRequireSignIn } from '../shared/useRequireSignIn';
import { CouponOption } from './CouponOption';

export function CouponPicker({ quote }: { quote: Quote }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  const requireSignIn = useRequireSignIn();
  const [isOpen, setIsOpen] = useState(false);
  const { coupons, appliedCouponId, couponProblem } = quote;
  const appliedCoupon = coupons.find((coupon) => coupon.id === appliedCouponId);

  function getTexts() {
    if (appliedCoupon) {
      return {
        title: formatCouponTitle(appliedCoupon),
        subtitle: t('cart.couponApplied', { code: appliedCoupon.code }),
      };
    }
    const title = t('cart.useCoupon');
    if (!isSignedIn) return { title, subtitle: t('cart.guestCoupons') };
    if (couponProblem) return { title: t('cart.couponNotApplied'), subtitle: t(`cart.couponProblem.${couponProblem}`) };
    const count = coupons.length;
    return { title, subtitle: count > 0 ? t('cart.couponCount', { count }) : t('cart.noCoupons') };
  }

  function openCoupons() {
    if (!isSignedIn) requireSignIn();
    else if (coupons.length === 0) navigation.navigate('Points');
    else setIsOpen(true);
  }

  function applyCoupon(couponId: string) {
    setIsOpen(false);
    selectCoupon(couponId);
  }

  const content = { ...getTexts(), icon: 'ticket', accent: 'accentMustard' } as const;
  return (
    <>
      <RowGroup>
        {appliedCoupon || (isSignedIn && couponProblem) ? (
          <Row gap={spacing.sm}>
            <AnimatedPressable onPress={openCoupons} style={[rowStyle, styles.selection]}>
              <RowContent {...content} />
            </AnimatedPressable>
            <Button
              isCompact
              variant="plain"
              label={t('common.remove')}
              accessibilityLabel={t('cart.removeCoupon')}
              onPress={() => selectCoupon(null)}
              style={styles.removeButton}
            />
          </Row>
        ) : (
          <ListRow {...content} onPress={openCoupons} />
        )}
      </RowGroup>
      <Sheet isOpen={isOpen} title={t('cart.coupons')} onClose={() => setIsOpen(false)}>
        {coupons.map((coupon) => (
          <CouponOption
            key={coupon.id}
            coupon={coupon}
            isSelected={coupon.id === appliedCouponId}
            onPress={() => applyCoupon(coupon.id)}
          />
        ))}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  selection: { flex: 1 },
  removeButton: { paddingHorizontal: 0 },
});
