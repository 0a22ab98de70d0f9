import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Entrance } from '../../components/Entrance';
import { colors, radii, spacing } from '../../constants/theme';
import { useAnnouncement } from '../../lib/useAnnouncement';
import { answerConfirmation, type Confirmation } from '../../stores/overlays';
import { useBackButton } from './useBackButton';

/** An overlay rather than a Modal: iOS drops a Modal that is presented while a Sheet's Modal is being dismissed. */
export function ConfirmationDialog({ confirmation }: { confirmation: Confirmation }) {
  const { t } = useTranslation();
  const { title, message, confirmLabel, cancelLabel = t('common.cancel'), isDestructive } = confirmation;
  const insets = useSafeAreaInsets();
  const cancelConfirmation = () => answerConfirmation(false);

  useEffect(() => Keyboard.dismiss(), []);
  useAnnouncement(title);
  useBackButton(cancelConfirmation);

  return (
    <View
      role="alertdialog"
      aria-label={title}
      onAccessibilityEscape={cancelConfirmation}
      style={[StyleSheet.absoluteFill, styles.backdrop, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.scrollContent}>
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
              <Button label={cancelLabel} variant="secondary" onPress={cancelConfirmation} />
            </View>
          </Card>
        </Entrance>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.overlay },
  scrollContent: { flexGrow: 1, justifyContent: 'center', padding: spacing.xl },
  card: { padding: spacing.xl, borderRadius: radii.hero },
  actions: { gap: spacing.sm, marginTop: spacing.sm },
});
