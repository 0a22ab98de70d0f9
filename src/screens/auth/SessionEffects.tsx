import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateProfileMutation } from '../../api/account';
import { useIsOffline } from '../../api/connectivity';
import { refreshInbox } from '../../api/notifications';
import { useCurrentUser, useCurrentUserQuery } from '../../api/session';
import { getLanguage } from '../../i18n/i18n';

/** The server writes emails, SMS, pushes and the inbox in the user's stored language. */
function useLanguageSync() {
  // Subscribes this hook to language changes.
  useTranslation();
  const language = getLanguage();
  const storedLanguage = useCurrentUser()?.language;
  const isOffline = useIsOffline();
  const { mutate: updateProfile } = useUpdateProfileMutation();
  useEffect(() => {
    if (!storedLanguage || storedLanguage === language || isOffline) return;
    updateProfile({ language }, { onSuccess: () => void refreshInbox() });
  }, [storedLanguage, language, isOffline, updateProfile]);
}

/** Resumes Sign In at its last step if the app was closed before the user entered a name. */
function useDisplayNamePrompt() {
  const navigation = useNavigation();
  // The stored cache can predate the saved name, so a stale user does not count.
  const { isStale } = useCurrentUserQuery();
  const isDisplayNameMissing = useCurrentUser()?.displayName === '' && !isStale;
  useEffect(() => {
    if (isDisplayNameMissing) navigation.navigate('SignIn');
  }, [isDisplayNameMissing, navigation]);
}

export function SessionEffects() {
  useLanguageSync();
  useDisplayNamePrompt();
  return null;
}
