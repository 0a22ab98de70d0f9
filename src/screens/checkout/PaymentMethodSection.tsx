import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PaymentMethod } from '../../api/cart';
import { useShopRules } from '../../api/shopConfig';
import { OptionRow } from '../../components/OptionRow';
import { SectionHeader } from '../../components/SectionHeader';
import { PAYMENT_METHOD_STYLES } from '../../constants/orderStyles';
import { spacing } from '../../constants/theme';
import { formatKurus } from '../../lib/money';

const DISPLAY_ORDER: PaymentMethod[] = ['card', 'cod', 'transfer'];

interface PaymentMethodSectionProps {
  methods: PaymentMethod[];
  selectedMethod: PaymentMethod | undefined;
  codFeeKurus: number;
  onSelect: (method: PaymentMethod) => void;
}

export function PaymentMethodSection({ methods, selectedMethod, codFeeKurus, onSelect }: PaymentMethodSectionProps) {
  const { t } = useTranslation();
  const rules = useShopRules();

  return (
    <View>
      <SectionHeader title={t('checkout.paymentMethod')} />
      <View style={styles.options}>
        {DISPLAY_ORDER.filter((method) => methods.includes(method)).map((method) => (
          <OptionRow
            key={method}
            {...PAYMENT_METHOD_STYLES[method]}
            title={t(`orders.paymentMethod.${method}`)}
            subtitle={t(`checkout.methodHint.${method}`, { ...rules, fee: formatKurus(codFeeKurus) })}
            isSelected={method === selectedMethod}
            onPress={() => onSelect(method)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
});
