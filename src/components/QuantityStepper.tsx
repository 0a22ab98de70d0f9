import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../constants/theme';
import { triggerHaptic } from '../lib/haptics';
import { AnimatedPressable } from './AnimatedPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface StepButtonProps {
  icon: IconName;
  label: string;
  isDisabled: boolean;
  onPress: () => void;
}

function StepButton({ icon, label, isDisabled, onPress }: StepButtonProps) {
  function handlePress() {
    triggerHaptic('selection');
    onPress();
  }

  return (
    <AnimatedPressable aria-label={label} disabled={isDisabled} hitSlop={4} onPress={handlePress} style={styles.button}>
      <Icon name={icon} size={17} color={isDisabled ? 'borderStrong' : 'textPrimary'} />
    </AnimatedPressable>
  );
}

interface QuantityStepperProps {
  /** What is counted, for screen readers. */
  itemName: string;
  qty: number;
  maxQty: number;
  onChange: (qty: number) => void;
  /** Turns the minus into a trash icon at quantity 1. Without it, the quantity goes down to 0. */
  onRemove?: () => void;
}

export function QuantityStepper({ itemName, qty, maxQty, onChange, onRemove }: QuantityStepperProps) {
  const { t } = useTranslation();

  return (
    <View style={styles.stepper}>
      {onRemove && qty === 1 ? (
        <StepButton
          icon="trash-outline"
          label={t('cart.removeItem', { itemName })}
          isDisabled={false}
          onPress={onRemove}
        />
      ) : (
        <StepButton
          icon="remove"
          label={t('cart.decreaseQuantity', { itemName })}
          isDisabled={qty === 0}
          onPress={() => onChange(qty - 1)}
        />
      )}
      <AppText variant="price" align="center" accessibilityLiveRegion="polite" style={styles.quantity}>
        {qty}
      </AppText>
      <StepButton
        icon="add"
        label={t('cart.increaseQuantity', { itemName })}
        isDisabled={qty >= maxQty}
        onPress={() => onChange(qty + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.surfaceRaised,
  },
  button: { width: 40, height: 36, alignItems: 'center', justifyContent: 'center' },
  quantity: { minWidth: 28 },
});
