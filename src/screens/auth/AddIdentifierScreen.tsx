import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAddIdentifierMutation, type Verification } from '../../api/auth';
import { useCurrentUser } from '../../api/session';
import { showToast } from '../../stores/overlays';
import { NewIdentifierSteps } from './NewIdentifierSteps';

/** Adds whichever of email and phone the user lacks. */
export function AddIdentifierScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const kind = useCurrentUser()?.email === null ? 'email' : 'phone';
  const addIdentifier = useAddIdentifierMutation();

  async function verifyCode(verification: Verification) {
    await addIdentifier.mutateAsync(verification);
    showToast(t(verification.email ? 'auth.email.added' : 'auth.phone.added'));
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <NewIdentifierSteps
      kind={kind}
      title={t(`auth.${kind}.add`)}
      introduction={t('auth.addIntroduction')}
      onVerify={verifyCode}
    />
  );
}
