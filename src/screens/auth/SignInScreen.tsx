import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { sendSignInCode, useSignInMutation, type SentCode, type Verification } from '../../api/auth';
import { useCurrentUser } from '../../api/session';
import { Footnote } from '../../components/Footnote';
import { triggerHaptic } from '../../lib/haptics';
import { useCartItemCount } from '../../stores/cart';
import { useSessionStore } from '../../stores/session';
import { CodeStep } from './CodeStep';
import { DisplayNameStep } from './DisplayNameStep';
import { RecipientStep } from './RecipientStep';
import { StepLayout } from './StepLayout';

const clearPendingAction = () => useSessionStore.setState({ pendingAction: null });

export function SignInScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDisplayNameMissing = useCurrentUser()?.displayName === '';
  const [step, setStep] = useState<'recipient' | 'code' | 'displayName'>(
    isDisplayNameMissing ? 'displayName' : 'recipient',
  );
  const [sentCode, setSentCode] = useState<SentCode | null>(null);
  const hasCartItems = useCartItemCount() > 0;
  const signIn = useSignInMutation();
  useEffect(() => clearPendingAction, []);

  function showCodeStep(newSentCode: SentCode) {
    setSentCode(newSentCode);
    setStep('code');
  }

  function finishSignIn() {
    // The user can leave the screen while the request is in flight.
    if (!navigation.isFocused()) return;
    const { pendingAction } = useSessionStore.getState();
    triggerHaptic('success');
    navigation.goBack();
    pendingAction?.();
  }

  async function verifyCode(verification: Verification) {
    const user = await signIn.mutateAsync(verification);
    if (user.displayName) finishSignIn();
    else setStep('displayName');
  }

  return (
    <StepLayout onBack={step === 'code' ? () => setStep('recipient') : undefined}>
      {step === 'recipient' && <RecipientStep previousCode={sentCode} onSent={showCodeStep} />}
      {step === 'code' && sentCode && (
        <CodeStep
          sentCode={sentCode}
          sendCode={sendSignInCode}
          submitLabel={t('common.signIn')}
          backLabel={t(`auth.${sentCode.kind}.change`)}
          onVerify={verifyCode}
          onBack={() => setStep('recipient')}
        />
      )}
      {step === 'displayName' && <DisplayNameStep onSaved={finishSignIn} />}
      {hasCartItems && <Footnote isCentered icon="bag-check-outline" text={t('auth.cartReminder')} />}
    </StepLayout>
  );
}
