import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOffline } from '../../../api/connectivity';
import { AnimatedPressable } from '../../../components/AnimatedPressable';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { colors, FLOATING_SHADOW, radii, spacing } from '../../../constants/theme';
import { useRequireSignIn } from '../../shared/useRequireSignIn';

export const ADD_SPOT_BUTTON_SIZE = 56;

export function AddSpotButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const isOffline = useIsOffline();

  return (
    <Row gap={spacing.sm} style={styles.row}>
      {isOffline && (
        <AppText variant="caption" color="textSecondary" style={styles.hint}>
          {t('spots.map.offlineAdd')}
        </AppText>
      )}
      <AnimatedPressable
        aria-label={t('spots.addSpot')}
        disabled={isOffline}
        onPress={() => requireSignIn(() => navigation.navigate('AddSpot'))}
        style={[styles.button, isOffline && styles.disabledButton]}
      >
        <Icon name="add" size={28} color={isOffline ? 'textMuted' : 'onAccent'} />
      </AnimatedPressable>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: '100%', pointerEvents: 'box-none' },
  hint: {
    flexShrink: 1,
    overflow: 'hidden',
    paddingHorizontal: spacing.md,
    paddingVertical: 9,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  button: {
    width: ADD_SPOT_BUTTON_SIZE,
    height: ADD_SPOT_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.primary,
    boxShadow: FLOATING_SHADOW,
  },
  disabledButton: { backgroundColor: colors.surfaceRaised },
});
