import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { colors } from '../../constants/theme';
import type { CardBrand } from '../../lib/paymentCard';

const BRAND_NAMES = { visa: 'Visa', mastercard: 'Mastercard', troy: 'Troy', amex: 'American Express' };
const WORDMARKS = { visa: 'VISA', troy: 'troy', amex: 'AMEX' };

export function CardBrandMark({ brand }: { brand: CardBrand | undefined }) {
  if (!brand) return <Icon name="card-outline" color="textMuted" />;

  return (
    <View accessible role="img" aria-label={BRAND_NAMES[brand]} style={styles.mark}>
      {brand === 'mastercard' ? (
        <Svg width={24} height={16} viewBox="0 0 28 18">
          <Circle cx={9} cy={9} r={9} fill={colors.accentCoral} />
          <Circle cx={19} cy={9} r={9} fill={colors.accentMustard} fillOpacity={0.85} />
        </Svg>
      ) : (
        <AppText variant="tagLabel" maxFontSizeMultiplier={1}>
          {WORDMARKS[brand]}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: 6,
    backgroundColor: colors.track,
  },
});
