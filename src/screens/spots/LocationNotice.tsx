import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Notice } from '../../components/Notice';
import { useServices } from '../../services/ServicesContext';
import type { UserLocation } from './useUserPosition';

interface LocationNoticeProps {
  location: UserLocation;
  deniedMessage: string;
  /** Without it, a position that was not found shows nothing. */
  notFoundMessage?: string;
  style?: StyleProp<ViewStyle>;
}

export function LocationNotice({ location, deniedMessage, notFoundMessage, style }: LocationNoticeProps) {
  const { t } = useTranslation();
  const { openSettings } = useServices();
  if (location.isDenied) {
    return (
      <Notice
        tone="info"
        icon="location-outline"
        title={t('spots.location.deniedTitle')}
        message={deniedMessage}
        action={{ label: t('common.openSettings'), onPress: () => void openSettings() }}
        style={style}
      />
    );
  }
  if (!location.isNotFound || !notFoundMessage) return null;
  return <Notice tone="warning" title={t('spots.location.notFoundTitle')} message={notFoundMessage} style={style} />;
}
