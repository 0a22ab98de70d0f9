import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAddIdentifierMutation, type IdentifierKind, type SentCode, type Verification } from '../../api/account';
import { useCurrentUser } from '../../api/session';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { showToast } from '../../stores/overlays';
import { CodeStep } from './CodeStep';
import { RecipientForm } from './RecipientForm';
import { StepHeading } from './StepHeading';

const REQUEST_PATH = '/me/identifiers/request-code';

/** Adds whichever of email and phone the user lacks. */
export function AddIdentifierScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const kind: IdentifierKind = useCurrentUser()?.email === null ? 'email' : 'phone';
  const [sentCode, setSentCode] = useState<SentCode | null>(null);
  const [isEnteringCode, setIsEnteringCode] = useState(false);
  const addIdentifier = useAddIdentifierMutation();

  function showCodeStep(newSentCode: SentCode) {
    setSentCode(newSentCode);
    setIsEnteringCode(true);
  }

  async function verifyCode(verification: Verification) {
    await addIdentifier.mutateAsync(verification);
    showToast(t(`auth.${kind}.added`));
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen>
      <Header onBack={isEnteringCode ? () => setIsEnteringCode(false) : undefined} />
      <ScrollBody>
        {isEnteringCode && sentCode ? (
          <CodeStep
            sentCode={sentCode}
            requestPath={REQUEST_PATH}
            submitLabel={t('auth.verify')}
            onVerify={verifyCode}
            onChangeRecipient={() => setIsEnteringCode(false)}
          />
        ) : (
          <>
            <StepHeading title={t(`auth.${kind}.add`)}>{t('auth.addIntroduction')}</StepHeading>
            <RecipientForm kind={kind} requestPath={REQUEST_PATH} previousCode={sentCode} onSent={showCodeStep} />
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}
