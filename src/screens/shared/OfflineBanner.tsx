import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { checkConnection, useIsOffline } from '../../api/connectivity';
import { Notice } from '../../components/Notice';
import { spacing } from '../../constants/theme';

/** Shown above cached content while the app is offline. It brings its own screen margin. */
export function OfflineBanner({ message, style }: { message?: string; style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  if (!useIsOffline()) return null;

  return (
    <Notice
      tone="warning"
      icon="cloud-offline-outline"
      title={t('errors.offline')}
      message={message ?? t('common.offlineCached')}
      action={{ label: t('common.refresh'), onPress: checkConnection }}
      style={[styles.banner, style]}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.screen, marginVertical: spacing.xs },
});
