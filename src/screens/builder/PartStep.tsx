import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useBuilderOptionsQuery, type Setup, type Slot } from '../../api/builder';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { RetryNotice } from '../../components/RetryNotice';
import { SectionHeader } from '../../components/SectionHeader';
import { CardsSkeleton } from '../../components/Skeleton';
import { spacing } from '../../constants/theme';
import { formatKurus } from '../../lib/money';
import { joinVariantIds, SLOTS, useBuilderDraftStore } from '../../stores/builderDraft';
import { PagedList } from '../shared/PagedList';
import { PartOption } from './PartOption';
import { SetupPreview } from './SetupPreview';
import { StepIndicator } from './StepIndicator';

const MIN_HEIGHT_FOR_SIDE_VIEW = 780;
// Below this, large text leaves the options less than one row under the preview.
const MIN_HEIGHT_FOR_PREVIEW = 560;

/** The preview stays above the options. It collapses its side view on a short screen, and once the user scrolls. */
export function PartStep({ slot, setup }: { slot: Slot; setup: Setup }) {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const scaledHeight = height / fontScale;
  const [scrolledSlot, setScrolledSlot] = useState<Slot>();
  const otherVariantIds = useBuilderDraftStore(({ selection }) => joinVariantIds({ ...selection, [slot]: undefined }));
  const optionsQuery = useBuilderOptionsQuery(slot, otherVariantIds);

  const header = (
    <View>
      {slot === 'deck' && otherVariantIds === '' && <HelpMeChooseLink />}
      <SectionHeader title={t(`builder.choose.${slot}`)}>
        <AppText variant="caption" color="textMuted">
          {t('builder.stepCount', { step: SLOTS.indexOf(slot) + 1, stepCount: SLOTS.length })}
        </AppText>
      </SectionHeader>
      <AppText variant="caption" color="textSecondary" style={styles.purpose}>
        {t(`builder.purposes.${slot}`)}
      </AppText>
    </View>
  );

  return (
    <>
      <View style={styles.overview}>
        {scaledHeight >= MIN_HEIGHT_FOR_PREVIEW && (
          <SetupPreview setup={setup} isCompact={scrolledSlot === slot || scaledHeight < MIN_HEIGHT_FOR_SIDE_VIEW} />
        )}
        <StepIndicator step={slot} setup={setup} />
      </View>
      <View style={styles.options}>
        {!optionsQuery.data && optionsQuery.error ? (
          <RetryNotice error={optionsQuery.error} onRetry={() => void optionsQuery.refetch()} style={styles.retry} />
        ) : (
          <PagedList
            key={slot}
            query={optionsQuery}
            renderItem={({ item }) => <PartOption option={item} />}
            skeleton={<CardsSkeleton heights={[74, 74, 74, 74]} />}
            ItemSeparatorComponent={OptionGap}
            ListHeaderComponent={header}
            ListEmptyComponent={
              <Notice tone="info" title={t('builder.noOptionsTitle')} message={t('builder.noOptionsBody')} />
            }
            onScroll={({ nativeEvent }) => nativeEvent.contentOffset.y > 0 && setScrolledSlot(slot)}
            contentContainerStyle={styles.list}
          />
        )}
      </View>
      <IncludedHardwareNote setup={setup} />
    </>
  );
}

function OptionGap() {
  return <View style={styles.optionGap} />;
}

function HelpMeChooseLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup style={styles.helpLink}>
      <ListRow
        icon="sparkles"
        accent="accentViolet"
        title={t('builder.helpTitle')}
        subtitle={t('builder.helpSubtitle')}
        onPress={() => navigation.navigate('HelpMeChoose')}
      />
    </RowGroup>
  );
}

/** Explains the part of the running total that the user did not choose. */
function IncludedHardwareNote({ setup }: { setup: Setup }) {
  const { t } = useTranslation();
  const descriptions = setup.hardware.flatMap(({ kind, part, isIncluded }) =>
    part && isIncluded ? `${t(`builder.parts.${kind}`)} ${formatKurus(part.priceKurus)}` : [],
  );
  if (descriptions.length === 0) return null;
  return (
    <AppText variant="caption" color="textSecondary" accessibilityLiveRegion="polite" style={styles.hardwareNote}>
      {t('builder.hardwareIncluded', { parts: descriptions.join(' · ') })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  overview: { gap: 14, paddingTop: spacing.xs, paddingBottom: spacing.xs, paddingHorizontal: spacing.screen },
  options: { flex: 1 },
  retry: { marginTop: spacing.md, marginHorizontal: spacing.screen },
  list: { paddingTop: 0, paddingBottom: spacing.md },
  optionGap: { height: spacing.sm },
  purpose: { marginTop: -spacing.sm, marginBottom: 10 },
  helpLink: { marginTop: spacing.sm },
  hardwareNote: { paddingVertical: 6, paddingHorizontal: spacing.screen },
});
