import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { formatDuration } from '../../lib/duration';
import { TextButton } from './TextButton';

const TICK_INTERVAL_MS = 500;

const getRemainingSeconds = (deadline: number) => Math.max(0, Math.ceil((deadline - Date.now()) / 1000));

interface ResendButtonProps {
  resendAt: number;
  isSending: boolean;
  onPress: () => void;
}

/** Counts down to `resendAt` by the clock, because timers stop while the user is in their mail app. */
export function ResendButton({ resendAt, isSending, onPress }: ResendButtonProps) {
  const { t } = useTranslation();
  const [remainingSeconds, setRemainingSeconds] = useState(() => getRemainingSeconds(resendAt));
  useEffect(() => {
    const timer = setInterval(() => setRemainingSeconds(getRemainingSeconds(resendAt)), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [resendAt]);

  if (remainingSeconds === 0 && !isSending) return <TextButton label={t('auth.resend')} onPress={onPress} />;
  return (
    <View style={styles.status}>
      {isSending ? (
        <AppText color="textMuted">{t('auth.sending')}</AppText>
      ) : (
        <AppText color="textMuted">
          {t('auth.resend')}: <AppText variant="label">{formatDuration(remainingSeconds * 1000)}</AppText>
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // As tall as the button that replaces it, so that nothing moves when the countdown ends.
  status: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
