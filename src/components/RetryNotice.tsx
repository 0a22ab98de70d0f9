import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { getErrorMessage } from '../i18n/errorMessages';
import { Notice } from './Notice';

interface RetryNoticeProps {
  error: unknown;
  onRetry: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The failure of one section of a screen. */
export function RetryNotice({ error, onRetry, style }: RetryNoticeProps) {
  const { t } = useTranslation();
  return (
    <Notice
      tone="error"
      title={t('common.loadFailed')}
      message={getErrorMessage(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
      style={style}
    />
  );
}
