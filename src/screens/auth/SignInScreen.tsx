import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignInMutation, type SentCode, type Verification } from '../../api/account';
import { useCurrentUser } from '../../api/session';
import { Footnote } from '../../components/Footnote';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { triggerHaptic } from '../../lib/haptics';
import { useCartItemCount } from '../../stores/cart';
import { useSessionStore } from '../../stores/session';
import { CodeStep } from './CodeStep';
import { DisplayNameStep } from './DisplayNameStep';
import { RecipientStep } from './RecipientStep';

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
    <Screen>
      <Header onBack={step === 'code' ? () => setStep('recipient') : undefined} />
      <ScrollBody>
        {step === 'recipient' && <RecipientStep previousCode={sentCode} onSent={showCodeStep} />}
        {step === 'code' && sentCode && (
          <CodeStep
            sentCode={sentCode}
            requestPath="/auth/request-code"
            submitLabel={t('common.signIn')}
            onVerify={verifyCode}
            onChangeRecipient={() => setStep('recipient')}
          />
        )}
        {step === 'displayName' && <DisplayNameStep onSaved={finishSignIn} />}
        {hasCartItems && <Footnote isCentered icon="bag-check-outline" text={t('auth.cartReminder')} />}
      </ScrollBody>
    </Screen>
  );
}
