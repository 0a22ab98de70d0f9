import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { rowStyle } from '../../components/ListRow';
import { colors, radii, spacing } from '../../constants/theme';

const NUMBER_SIZE = 32;

export function OrderSteps() {
  const { t } = useTranslation();
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="title3">
        {t('profile.guide.stepsHeading')}
      </AppText>
      <RowGroup>
        {t('profile.guide.steps', { returnObjects: true }).map((step, index) => (
          <View key={step} accessible style={rowStyle}>
            <View style={styles.number}>
              <AppText variant="label" color="onAccent" maxFontSizeMultiplier={1.3}>
                {index + 1}
              </AppText>
            </View>
            <AppText style={styles.text}>{step}</AppText>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  number: {
    width: NUMBER_SIZE,
    height: NUMBER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.accentMustard,
  },
  text: { flex: 1 },
});
