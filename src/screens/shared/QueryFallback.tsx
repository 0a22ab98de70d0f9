import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { CardsSkeleton } from '../../components/Skeleton';
import { getErrorMessage } from '../../i18n/errorMessages';
import { hasErrorCode } from '../../lib/ApiError';
import { NotFoundState } from './NotFoundState';

interface QueryFallbackProps {
  query: { error: Error | null; refetch: () => Promise<unknown> };
  skeleton?: ReactElement;
}

/** What a screen shows while its query has no data: the loading, offline, not-found or error state. */
export function QueryFallback({ query: { error, refetch }, skeleton = <CardsSkeleton /> }: QueryFallbackProps) {
  const { t } = useTranslation();
  if (!error) return skeleton;
  if (hasErrorCode(error, 'not_found') || hasErrorCode(error, 'validation_failed')) return <NotFoundState />;

  const message = getErrorMessage(error);
  const isOffline = hasErrorCode(error, 'offline');
  return (
    <EmptyState
      illustration="offline"
      title={isOffline ? message : t('common.loadFailed')}
      message={isOffline ? t('common.offlineHint') : message}
    >
      <Button label={t('common.retry')} icon="refresh" onPress={() => void refetch()} />
    </EmptyState>
  );
}
