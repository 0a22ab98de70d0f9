import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { User } from '../../api/session';
import { AnimatedPressable } from '../../components/AnimatedPressable';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { ILLUSTRATIONS } from '../../constants/illustrations';
import { colors, radii, spacing } from '../../constants/theme';
import { toUpperCase } from '../../i18n/i18n';
import { formatInteger } from '../../lib/money';
import { formatPhone } from '../../lib/phone';

export function ProfileHeader({ user }: { user: User }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const identifiers = [user.email, user.phone && formatPhone(user.phone)].filter(Boolean);
  const balanceText = formatInteger(user.pointsBalance);
  return (
    <>
      <Row gap={spacing.lg} style={styles.identity}>
        <Avatar name={user.displayName} size={64} />
        <View style={styles.texts}>
          <AppText role="heading" variant="title2" numberOfLines={2}>
            {user.displayName || t('profile.unnamedUser')}
          </AppText>
          {identifiers.map((identifier) => (
            <AppText key={identifier} color="textMuted" numberOfLines={1}>
              {identifier}
            </AppText>
          ))}
        </View>
        <IconButton
          icon="create-outline"
          label={t('profile.editTitle')}
          onPress={() => navigation.navigate('EditProfile')}
        />
      </Row>
      <AnimatedPressable
        aria-label={`${t('profile.points')}: ${balanceText}`}
        onPress={() => navigation.navigate('Points')}
      >
        <LinearGradient colors={[colors.pointsCardStart, colors.pointsCardEnd]} style={styles.pointsCard}>
          <Image
            source={ILLUSTRATIONS.pointsCardBoard}
            accessibilityLabel=""
            contentFit="contain"
            style={styles.board}
          />
          <AppText variant="overline" color="onAccent">
            {toUpperCase(t('profile.points'))}
          </AppText>
          <AppText variant="heroTitle" color="onAccent">
            {balanceText}
          </AppText>
          <AppText variant="tagLabel" color="onAccent" style={styles.pointsHint}>
            {t('profile.pointsHint')}
          </AppText>
        </LinearGradient>
      </AnimatedPressable>
    </>
  );
}

const styles = StyleSheet.create({
  identity: { marginVertical: spacing.xs },
  texts: { flex: 1 },
  pointsCard: { borderRadius: radii.card, padding: spacing.lg, gap: 2, overflow: 'hidden' },
  board: { position: 'absolute', right: 0, top: -12, width: 140, height: 140 },
  pointsHint: { maxWidth: '62%' },
});
