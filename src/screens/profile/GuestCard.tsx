import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { cardStyle } from '../../components/Card';
import { ILLUSTRATIONS } from '../../constants/illustrations';
import { radii, spacing } from '../../constants/theme';
import { useRequireSignIn } from '../shared/useRequireSignIn';

export function GuestCard() {
  const { t } = useTranslation();
  const requireSignIn = useRequireSignIn();
  return (
    <View style={[cardStyle, styles.card]}>
      <Image source={ILLUSTRATIONS.signIn} accessibilityLabel="" style={styles.image} />
      <View style={styles.content}>
        <AppText role="heading" variant="title2">
          {t('profile.guestTitle')}
        </AppText>
        <AppText color="textSecondary">{t('profile.guestBody')}</AppText>
        <Button label={t('common.signIn')} onPress={() => requireSignIn()} style={styles.button} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.hero, overflow: 'hidden' },
  image: { width: '100%', aspectRatio: 16 / 9 },
  content: { padding: spacing.lg, gap: spacing.sm },
  button: { marginTop: spacing.sm },
});
