import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReplaceIdentifierMutation, type IdentifierKind, type Verification } from '../../api/auth';
import { useCurrentUserQuery } from '../../api/session';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { hasErrorCode } from '../../lib/ApiError';
import { showErrorToast, showToast } from '../../stores/overlays';
import { QueryFallback } from '../shared/QueryFallback';
import { AddIdentifierScreen } from './AddIdentifierScreen';
import { NewIdentifierSteps } from './NewIdentifierSteps';
import { ReauthenticationSteps } from './ReauthenticationSteps';

function ReplaceIdentifierScreen({ kind }: { kind: IdentifierKind }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const userQuery = useCurrentUserQuery();
  const [reauthenticationToken, setReauthenticationToken] = useState('');
  const replaceIdentifier = useReplaceIdentifierMutation();

  async function verifyCode(verification: Verification) {
    try {
      await replaceIdentifier.mutateAsync({ ...verification, reauthenticationToken });
      showToast(t(`auth.${kind}.replaced`));
      if (navigation.isFocused()) navigation.goBack();
    } catch (error) {
      if (!hasErrorCode(error, 'reauthentication_required')) throw error;
      showErrorToast(error);
      setReauthenticationToken('');
    }
  }

  if (!userQuery.data) {
    return (
      <Screen>
        <Header />
        <QueryFallback query={userQuery} />
      </Screen>
    );
  }
  // A deep link can name an identifier that the user lacks.
  if (!userQuery.data[kind]) return <AddIdentifierScreen />;
  if (!reauthenticationToken) {
    return (
      <ReauthenticationSteps user={userQuery.data} replacedKind={kind} onReauthenticated={setReauthenticationToken} />
    );
  }
  return (
    <NewIdentifierSteps
      kind={kind}
      title={t(`auth.${kind}.replacementTitle`)}
      introduction={t('auth.replacementIntroduction')}
      onVerify={verifyCode}
    />
  );
}

export const ReplaceEmailScreen = () => <ReplaceIdentifierScreen kind="email" />;
export const ReplacePhoneScreen = () => <ReplaceIdentifierScreen kind="phone" />;
