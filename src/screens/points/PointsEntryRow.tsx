import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PointsEntry } from '../../api/points';
import { AnimatedPressable } from '../../components/AnimatedPressable';
import { AppText } from '../../components/AppText';
import { RowContent, rowStyle } from '../../components/ListRow';
import { formatDate } from '../../i18n/dates';
import { formatInteger } from '../../lib/money';

const ICON_BY_REASON = {
  order: 'bag-check-outline',
  redeem: 'ticket-outline',
  reversal: 'arrow-undo-outline',
} as const;

export function PointsEntryRow({ entry }: { entry: PointsEntry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { delta, reason, orderId } = entry;
  const titleKey = reason === 'redeem' ? (entry.couponKind ?? 'amount') : reason;
  const content = (
    <>
      <RowContent
        icon={ICON_BY_REASON[reason]}
        title={t(`points.entry.${titleKey}`, { reference: entry.orderReference })}
        subtitle={formatDate(entry.createdAt)}
      />
      <AppText variant="price" color={delta > 0 ? 'accentLime' : 'textSecondary'}>
        {`${delta > 0 ? '+' : '−'}${formatInteger(Math.abs(delta))}`}
      </AppText>
    </>
  );

  if (!orderId) {
    return (
      <View accessible style={rowStyle}>
        {content}
      </View>
    );
  }
  return (
    <AnimatedPressable onPress={() => navigation.navigate('OrderDetail', { orderId })} style={rowStyle}>
      {content}
    </AnimatedPressable>
  );
}
