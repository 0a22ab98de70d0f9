import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { useCurrentUserQuery } from '../../api/session';
import { AppText } from '../../components/AppText';
import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { useIsSignedIn } from '../../stores/session';
import { HeaderActions } from '../shared/HeaderActions';
import { OfflineBanner } from '../shared/OfflineBanner';
import { SectionFallback } from '../shared/SectionFallback';
import { AccountSection } from './AccountSection';
import { GuestCard } from './GuestCard';
import { LanguageRow } from './LanguageRow';
import { ProfileHeader } from './ProfileHeader';
import { ProfileLinkRow } from './ProfileLinkRow';
import { ProfileSection } from './ProfileSection';

export function ProfileScreen() {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const userQuery = useCurrentUserQuery();

  function renderHeader() {
    if (!isSignedIn) return <GuestCard />;
    if (userQuery.data) return <ProfileHeader user={userQuery.data} />;
    return <SectionFallback query={userQuery} height={192} />;
  }

  return (
    <Screen>
      <TabHeader title={t('common.tabs.Profile')}>
        <HeaderActions />
      </TabHeader>
      {userQuery.data && <OfflineBanner />}
      {/* The key resets the scroll position on sign-in and sign-out. */}
      <ScrollBody key={String(isSignedIn)} onRefresh={isSignedIn ? userQuery.refetch : undefined}>
        {renderHeader()}
        {isSignedIn && (
          <>
            <ProfileSection title={t('profile.shoppingSection')}>
              <ProfileLinkRow screen="Orders" />
              <ProfileLinkRow screen="Favourites" />
              <ProfileLinkRow screen="Addresses" />
            </ProfileSection>
            <ProfileSection title={t('profile.communitySection')}>
              <ProfileLinkRow screen="MySpots" />
              <ProfileLinkRow screen="BlockedUsers" />
            </ProfileSection>
          </>
        )}
        <ProfileSection title={t('profile.settingsSection')}>
          {isSignedIn && <ProfileLinkRow screen="Notifications" />}
          <LanguageRow />
        </ProfileSection>
        <ProfileSection title={t('profile.helpSection')}>
          <ProfileLinkRow screen="Contact" />
          <ProfileLinkRow screen="TransactionGuide" />
          <ProfileLinkRow screen="PrivacyNotice" />
        </ProfileSection>
        {isSignedIn && <AccountSection />}
        <AppText variant="caption" color="textMuted" align="center">
          Rampa {Constants.expoConfig?.version}
        </AppText>
      </ScrollBody>
    </Screen>
  );
}
