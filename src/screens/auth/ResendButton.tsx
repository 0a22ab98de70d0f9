import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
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

  if (isSending) return <AppText color="textMuted">{t('auth.sending')}</AppText>;
  if (remainingSeconds === 0) return <TextButton label={t('auth.resend')} onPress={onPress} />;
  return (
    <AppText color="textMuted">
      {t('auth.resend')}: <AppText variant="label">{formatDuration(remainingSeconds * 1000)}</AppText>
    </AppText>
  );
}
