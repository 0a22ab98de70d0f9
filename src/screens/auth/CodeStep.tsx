import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRequestCodeMutation, type CodeSender, type SentCode, type Verification } from '../../api/auth';
import { useShopRules } from '../../api/shopConfig';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldFrame';
import { spacing } from '../../constants/theme';
import { getErrorMessage } from '../../i18n/errorMessages';
import { hasErrorCode } from '../../lib/ApiError';
import { triggerHaptic } from '../../lib/haptics';
import { formatPhone } from '../../lib/phone';
import { showErrorToast, showToast } from '../../stores/overlays';
import { useBackButton } from '../shared/useBackButton';
import { CODE_LENGTH, CodeInput } from './CodeInput';
import { ResendButton } from './ResendButton';
import { StepHeading } from './StepHeading';
import { TextButton } from './TextButton';

const CODE_REFUSALS = ['code_incorrect', 'code_expired', 'too_many_attempts'];

const isCodeRefusal = (error: unknown) => CODE_REFUSALS.some((errorCode) => hasErrorCode(error, errorCode));

interface CodeStepProps {
  sentCode: SentCode;
  sendCode: CodeSender;
  submitLabel: string;
  /** Adds a text button for `onBack`. */
  backLabel?: string;
  /** Rejects with the reason why the code was refused. */
  onVerify: (verification: Verification) => Promise<void>;
  onBack: () => void;
}

export function CodeStep({ sentCode, sendCode, submitLabel, backLabel, onVerify, onBack }: CodeStepProps) {
  const { t } = useTranslation();
  const rules = useShopRules();
  const { kind, recipient } = sentCode;
  const [code, setCode] = useState('');
  const [resendAt, setResendAt] = useState(sentCode.resendAt);
  const resend = useRequestCodeMutation(sendCode);
  const verify = useMutation({
    mutationFn: (enteredCode: string) => onVerify({ [kind]: recipient, code: enteredCode }),
    onError(error) {
      triggerHaptic('error');
      if (isCodeRefusal(error)) setCode('');
      // A request whose response was lost has used the code, and a used code has no resend interval.
      if (hasErrorCode(error, 'code_expired')) setResendAt(0);
    },
    meta: { hasInlineError: true },
  });

  useBackButton(onBack);

  function changeCode(newCode: string) {
    if (verify.isPending || newCode === code) return;
    setCode(newCode);
    if (newCode.length === CODE_LENGTH) verify.mutate(newCode);
    else verify.reset();
  }

  function handleResent(newSentCode: SentCode) {
    setResendAt(newSentCode.resendAt);
    changeCode('');
    verify.reset();
    showToast(t('auth.codeResent'));
  }

  return (
    <>
      <StepHeading title={t('auth.codeTitle')}>
        {t('auth.codeSentPrefix')}
        <AppText variant="label">{formatPhone(recipient)}</AppText>
        {t(`auth.${kind}.codeSentSuffix`, { replace: rules })}
      </StepHeading>
      <View style={styles.code}>
        <CodeInput code={code} hasError={isCodeRefusal(verify.error)} onChange={changeCode} />
        {verify.error && <FieldError message={getErrorMessage(verify.error)} />}
        <View style={styles.actions}>
          <ResendButton
            key={resendAt}
            resendAt={resendAt}
            isSending={resend.isPending}
            onPress={() => resend.mutate(sentCode, { onSuccess: handleResent, onError: showErrorToast })}
          />
          {backLabel && <TextButton label={backLabel} onPress={onBack} />}
        </View>
      </View>
      <Button
        label={submitLabel}
        isDisabled={code.length < CODE_LENGTH}
        isLoading={verify.isPending}
        onPress={() => verify.mutate(code)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  code: { gap: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.md },
});
