import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AnimatedPressable } from '../../components/AnimatedPressable';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { ILLUSTRATIONS } from '../../constants/illustrations';
import { colors, radii, spacing } from '../../constants/theme';

export function HelpMeChooseCard({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <AnimatedPressable onPress={onPress} style={styles.card}>
      <LinearGradient
        colors={[colors.builderBackdropStart, colors.builderBackdropEnd]}
        style={StyleSheet.absoluteFill}
      />
      <Image source={ILLUSTRATIONS.pointsCardBoard} accessibilityLabel="" contentFit="contain" style={styles.board} />
      <AppText variant="title2" color="onAccent">
        {t('home.builderTitle')}
      </AppText>
      <AppText color="onAccent">{t('home.builderBody')}</AppText>
      <Row gap={6} style={styles.action}>
        <AppText variant="chipLabel" style={styles.actionLabel}>
          {t('home.builderAction')}
        </AppText>
        <Icon name="arrow-forward" size={15} />
      </Row>
    </AnimatedPressable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 6,
    marginTop: spacing.xl,
    marginHorizontal: spacing.screen,
    padding: spacing.screen,
    paddingRight: 118,
    overflow: 'hidden',
    borderRadius: radii.hero,
  },
  board: { position: 'absolute', right: -16, bottom: 0, width: 150, height: 165 },
  action: {
    alignSelf: 'flex-start',
    minHeight: 36,
    marginTop: 6,
    paddingVertical: 6,
    paddingHorizontal: 14,
    borderRadius: radii.full,
    backgroundColor: colors.onAccent,
  },
  actionLabel: { flexShrink: 1 },
});
