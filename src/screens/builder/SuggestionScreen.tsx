import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getSetupParams, useSuggestionQuery, type BoardPart, type RiderAnswers } from '../../api/builder';
import type { Schemas } from '../../api/client';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { ListRow, rowStyle } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SectionHeader } from '../../components/SectionHeader';
import { CATEGORY_STYLES } from '../../constants/categories';
import { spacing } from '../../constants/theme';
import { formatKurus } from '../../lib/money';
import { useStackNavigation, type ScreenProps } from '../../lib/navigation';
import { QueryFallback } from '../shared/QueryFallback';
import { useOpenCatalog } from '../shared/useOpenCatalog';
import { BuilderSkeleton } from './BuilderSkeleton';
import { PartSummary } from './PartSummary';
import { SetupPreview } from './SetupPreview';
import { SetupTotal } from './SetupTotal';

/** The answer to Help me choose. Going back returns to the questions as they were answered. */
export function SuggestionScreen({ route: { params } }: ScreenProps<'Suggestion'>) {
  const { t } = useTranslation();
  const answers = {
    shoeSize: Number(params.shoeSize),
    terrain: params.terrain,
    budgetKurus: params.budgetKurus ? Number(params.budgetKurus) : undefined,
  };
  return (
    <Screen>
      <Header title={t('builder.helpTitle')} />
      <SuggestionResult answers={answers} />
    </Screen>
  );
}

function SuggestionResult({ answers }: { answers: RiderAnswers }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const openCatalog = useOpenCatalog();
  const suggestionQuery = useSuggestionQuery(answers);
  if (!suggestionQuery.data) return <QueryFallback query={suggestionQuery} skeleton={<BuilderSkeleton />} />;

  const { suggestion } = suggestionQuery.data;
  const openCompletes = () => openCatalog({ category: 'complete' });
  if (!suggestion) {
    return (
      <EmptyState
        illustration="emptySearch"
        title={t('builder.noSuggestionTitle')}
        message={t('builder.noSuggestionBody')}
      >
        <Button label={t('builder.browseCompletes')} onPress={openCompletes} />
      </EmptyState>
    );
  }

  const { setup, terrain, isDeckIdeal, areWheelsIdeal } = suggestion;
  function getReason({ slot, fit }: BoardPart): string {
    if (slot === 'deck')
      return t(`builder.deckReasons.${isDeckIdeal ? 'ideal' : 'nearest'}`, { shoeSize: answers.shoeSize });
    if (slot === 'wheels') return t(`builder.wheelReasons.${areWheelsIdeal ? terrain : 'nearest'}`);
    return t(`builder.fitReasons.${fit.reason}`);
  }
  const explainedParts = [
    ...setup.parts.map((part) => ({ part, reason: `${t(`builder.purposes.${part.slot}`)} ${getReason(part)}` })),
    ...setup.hardware.flatMap(({ kind, part }) => (part ? { part, reason: t(`builder.hardwareReasons.${kind}`) } : [])),
  ];

  return (
    <>
      <ScrollBody contentStyle={styles.content}>
        <SetupPreview setup={setup} />
        <BudgetNotice suggestion={suggestion} budgetKurus={answers.budgetKurus} />
        <RowGroup>
          <ListRow
            {...CATEGORY_STYLES.complete}
            title={t('builder.browseCompletes')}
            subtitle={t('builder.completesHint')}
            onPress={openCompletes}
          />
        </RowGroup>
        <View>
          <SectionHeader title={t('builder.reasonsTitle')} />
          <RowGroup>
            {explainedParts.map(({ part, reason }) => (
              <View key={part.variantId} accessible style={rowStyle}>
                <PartSummary part={part} reason={reason} />
              </View>
            ))}
          </RowGroup>
        </View>
        <Button label={t('builder.changeAnswers')} variant="plain" onPress={() => navigation.popTo('HelpMeChoose')} />
      </ScrollBody>
      <ActionBar isRow>
        <SetupTotal setup={setup} />
        <Button
          label={t('builder.openInBuilder')}
          onPress={() => navigation.navigate('Builder', getSetupParams(setup), { pop: true })}
          style={styles.button}
        />
      </ActionBar>
    </>
  );
}

function BudgetNotice({ suggestion, budgetKurus }: { suggestion: Schemas['Suggestion']; budgetKurus?: number }) {
  const { t } = useTranslation();
  if (!budgetKurus) return <Notice tone="success" title={t('builder.readyTitle')} message={t('builder.readyBody')} />;
  if (suggestion.overBudgetKurus > 0) {
    return (
      <Notice
        tone="warning"
        title={t('builder.overBudgetTitle', { budget: formatKurus(budgetKurus) })}
        message={t('builder.overBudgetBody', { amount: formatKurus(suggestion.overBudgetKurus) })}
      />
    );
  }
  const amount = formatKurus(budgetKurus - suggestion.setup.totalKurus);
  return (
    <Notice tone="success" title={t('builder.withinBudgetTitle')} message={t('builder.withinBudgetBody', { amount })} />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.xs },
  button: { flex: 1, paddingHorizontal: spacing.md },
});
