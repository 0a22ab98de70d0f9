import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PaymentMethod } from '../../api/cart';
import { OptionRow } from '../../components/OptionRow';
import { SectionHeader } from '../../components/SectionHeader';
import { PAYMENT_METHOD_STYLES } from '../../constants/orderStyles';
import { spacing } from '../../constants/theme';
import { formatKurus } from '../../lib/money';

interface PaymentMethodSectionProps {
  methods: PaymentMethod[];
  selectedMethod: PaymentMethod | undefined;
  codFeeKurus: number;
  onSelect: (method: PaymentMethod) => void;
  /** Shown below the card option while it is selected. */
  cardFields: ReactNode;
}

export function PaymentMethodSection(props: PaymentMethodSectionProps) {
  const { methods, selectedMethod, codFeeKurus, onSelect, cardFields } = props;
  const { t } = useTranslation();

  return (
    <View>
      <SectionHeader title={t('checkout.paymentMethod')} />
      <View style={styles.options}>
        {methods.map((method) => (
          <Fragment key={method}>
            <OptionRow
              {...PAYMENT_METHOD_STYLES[method]}
              title={t(`orders.paymentMethod.${method}`)}
              subtitle={t(`checkout.methodHint.${method}`, { fee: formatKurus(codFeeKurus) })}
              isSelected={method === selectedMethod}
              onPress={() => onSelect(method)}
            />
            {method === 'card' && selectedMethod === 'card' && cardFields}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
});
