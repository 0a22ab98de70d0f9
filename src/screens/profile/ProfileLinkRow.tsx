import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';

const LINKS = {
  Orders: { titleKey: 'profile.orders', icon: 'cube-outline', accent: 'accentViolet' },
  Favourites: { titleKey: 'profile.favourites', icon: 'heart-outline', accent: 'accentPink' },
  Addresses: { titleKey: 'profile.addresses', icon: 'location-outline', accent: 'accentBlue' },
  MySpots: { titleKey: 'profile.mySpots', icon: 'map-outline', accent: 'accentLime' },
  BlockedUsers: { titleKey: 'profile.blockedUsers', icon: 'ban-outline', accent: 'accentCoral' },
  Notifications: { titleKey: 'profile.notifications', icon: 'notifications-outline', accent: 'accentMustard' },
  Contact: { titleKey: 'profile.contact.title', icon: 'chatbubble-ellipses-outline', accent: 'accentLime' },
  TransactionGuide: { titleKey: 'profile.guide.title', icon: 'reader-outline', accent: 'accentMustard' },
  PrivacyNotice: { titleKey: 'profile.privacy.title', icon: 'shield-checkmark-outline', accent: 'accentViolet' },
} as const;

export function ProfileLinkRow({ screen }: { screen: keyof typeof LINKS }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { titleKey, icon, accent } = LINKS[screen];
  return <ListRow icon={icon} accent={accent} title={t(titleKey)} onPress={() => navigation.navigate(screen)} />;
}
