import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Entrance } from '../../components/Entrance';
import { colors, radii, spacing } from '../../constants/theme';
import { answerConfirmation, type Confirmation } from '../../stores/overlays';
import { useBackButton } from './useBackButton';

/** An overlay rather than a Modal: iOS drops a Modal that is presented while a Sheet's Modal is being dismissed. */
export function ConfirmationDialog({ confirmation }: { confirmation: Confirmation }) {
  const { t } = useTranslation();
  const { title, message, confirmLabel, cancelLabel = t('common.cancel'), isDestructive } = confirmation;

  useEffect(() => Keyboard.dismiss(), []);
  useBackButton(() => answerConfirmation(false));

  return (
    <View role="alertdialog" aria-modal aria-label={title} style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <Entrance>
        <Card style={styles.card}>
          <AppText role="heading" variant="title2">
            {title}
          </AppText>
          {message ? <AppText color="textSecondary">{message}</AppText> : null}
          <View style={styles.actions}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'primary'}
              onPress={() => answerConfirmation(true)}
            />
            <Button label={cancelLabel} variant="secondary" onPress={() => answerConfirmation(false)} />
          </View>
        </Card>
      </Entrance>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { justifyContent: 'center', padding: spacing.xl, backgroundColor: colors.overlay },
  card: { padding: spacing.xl, borderRadius: radii.hero },
  actions: { gap: spacing.sm, marginTop: spacing.sm },
});
