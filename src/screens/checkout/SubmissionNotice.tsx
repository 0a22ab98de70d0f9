import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import type { Schemas } from '../../api/client';
import type { Order } from '../../api/orders';
import { Notice } from '../../components/Notice';
import { getErrorMessage } from '../../i18n/errorMessages';
import { ApiError, hasErrorCode } from '../../lib/ApiError';
import { PaymentNotice } from '../shared/PaymentNotice';

type FailureReason = NonNullable<Schemas['PaymentAttempt']['failureReason']>;

interface SubmissionNoticeProps {
  submission: { error: Error | null; isPending: boolean };
  /** The order whose last payment is described when the submission has no error. */
  order: Order | undefined;
}

/** Why the last submission failed. It sits in the ActionBar, and makes room for the keyboard. */
export function SubmissionNotice({ submission: { error, isPending }, order }: SubmissionNoticeProps) {
  const { t } = useTranslation();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  if (isPending || isKeyboardVisible) return null;
  if (!error) return order && <PaymentNotice order={order} />;

  // The request may have reached the server although its response was lost.
  if (error instanceof ApiError && error.code === 'offline') {
    return <Notice tone="error" title={t('checkout.connectionLost')} message={t('checkout.safeToRetry')} />;
  }

  const reason = hasErrorCode(error, 'payment_failed') ? (error.details.reason as FailureReason) : undefined;
  return (
    <Notice tone="error" title={getErrorMessage(error)} message={reason && t(`checkout.failureReason.${reason}`)} />
  );
}
