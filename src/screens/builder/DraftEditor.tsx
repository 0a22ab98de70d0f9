import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSetupQuery } from '../../api/builder';
import { useIsOffline } from '../../api/connectivity';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { RetryNotice } from '../../components/RetryNotice';
import { Screen } from '../../components/Screen';
import { spacing } from '../../constants/theme';
import { useLastDefinedValue } from '../../lib/useLastDefinedValue';
import { clearDraft, joinVariantIds, useBuilderDraftStore } from '../../stores/builderDraft';
import { confirmAction } from '../../stores/overlays';
import { OfflineBanner } from '../shared/OfflineBanner';
import { QueryFallback } from '../shared/QueryFallback';
import { useShareText } from '../shared/useShareText';
import { BuilderActionBar } from './BuilderActionBar';
import { BuilderSkeleton } from './BuilderSkeleton';
import { PartStep } from './PartStep';
import { ReviewStep } from './ReviewStep';

export function DraftEditor() {
  const { t } = useTranslation();
  const shareText = useShareText();
  const { selection, omittedHardware, step } = useBuilderDraftStore();
  const variantIds = joinVariantIds(selection);
  const setupQuery = useSetupQuery({ variantIds, omittedHardware: omittedHardware.join(',') });
  const setup = useLastDefinedValue(setupQuery.data);
  const isOutdated = !setupQuery.data || setupQuery.isPlaceholderData;
  const setupError = setupQuery.data ? null : setupQuery.error;
  const isOffline = useIsOffline();

  async function confirmRestart() {
    const isConfirmed = await confirmAction({
      title: t('builder.restartTitle'),
      message: t('builder.restartBody'),
      confirmLabel: t('builder.restart'),
      isDestructive: true,
    });
    if (isConfirmed) clearDraft();
  }

  return (
    <Screen>
      <Header title={t('builder.title')}>
        {setup && step === 'review' && (
          <IconButton
            icon="share-outline"
            label={t('builder.share')}
            isDisabled={isOutdated || setup.parts.length === 0}
            onPress={() => shareText(t('builder.shareMessage', { url: setup.shareUrl }))}
          />
        )}
        <IconButton
          icon="refresh"
          label={t('builder.restart')}
          isDisabled={variantIds === ''}
          onPress={() => void confirmRestart()}
        />
      </Header>
      {setup ? (
        <>
          {setupError && <OfflineBanner message={t('builder.offlineBody')} />}
          {setupError && !isOffline && (
            <RetryNotice error={setupError} onRetry={() => void setupQuery.refetch()} style={styles.notice} />
          )}
          {step === 'review' ? <ReviewStep setup={setup} /> : <PartStep slot={step} setup={setup} />}
          <BuilderActionBar setup={setup} isOutdated={isOutdated} hasError={setupError !== null} />
        </>
      ) : (
        <QueryFallback query={setupQuery} skeleton={<BuilderSkeleton />} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.screen, marginVertical: spacing.xs },
});
