import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { getSetupParams, useSetupQuery } from '../../api/builder';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useStackNavigation } from '../../lib/navigation';
import { joinVariantIds, replaceDraft, useBuilderDraftStore } from '../../stores/builderDraft';
import { confirmAction, showErrorToast } from '../../stores/overlays';
import { QueryFallback } from '../shared/QueryFallback';
import { BuilderSkeleton } from './BuilderSkeleton';

/** Copies the set-up of a link or a suggestion into the draft, then clears the route's parameters. */
export function LinkedSetupLoader(link: { variantIds: string; omittedHardware?: string }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const setupQuery = useSetupQuery(link);
  const setup = setupQuery.data;
  const showDraft = () => navigation.setParams({ variantIds: undefined, omittedHardware: undefined });

  const confirmReplacement = () =>
    confirmAction({
      title: t('builder.replaceTitle'),
      message: t('builder.replaceBody'),
      confirmLabel: t('builder.replace'),
      cancelLabel: t('builder.keepDraft'),
    });

  const importSetup = useEffectEvent(async () => {
    if (!setup) return;
    const draftIds = joinVariantIds(useBuilderDraftStore.getState().selection);
    const isDraftAtRisk = draftIds !== '' && draftIds !== getSetupParams(setup).variantIds;
    if (!isDraftAtRisk || (await confirmReplacement())) {
      replaceDraft(setup);
      if (setup.unavailableVariantIds.length > 0) showErrorToast(t('builder.partsUnavailable'));
    }
    showDraft();
  });

  // A refetch while the dialog is open must not ask a second time, so the effect does not depend on the data.
  const hasParts = setup !== undefined && setup.parts.length > 0;
  useEffect(() => {
    if (hasParts) void importSetup();
  }, [hasParts]);

  return (
    <Screen>
      <Header title={t('builder.title')} />
      {setup && !hasParts ? (
        <EmptyState
          illustration="emptySearch"
          title={t('builder.linkExpiredTitle')}
          message={t('builder.linkExpiredBody')}
        >
          <Button label={t('builder.title')} onPress={showDraft} />
        </EmptyState>
      ) : (
        <QueryFallback query={setupQuery} skeleton={<BuilderSkeleton />} />
      )}
    </Screen>
  );
}
