import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { RiderAnswers } from '../../api/builder';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { RiderQuestions, type RiderFormValues } from './RiderQuestions';
import { SuggestionResult } from './SuggestionResult';

export function HelpMeChooseScreen() {
  const { t } = useTranslation();
  const form = useForm<RiderFormValues>({ defaultValues: { shoeSize: null, terrain: 'mixed', budget: '' } });
  const [answers, setAnswers] = useState<RiderAnswers | null>(null);
  const showQuestions = () => setAnswers(null);

  return (
    <Screen>
      <Header title={t('builder.helpTitle')} onBack={answers ? showQuestions : undefined} />
      {answers ? (
        <SuggestionResult answers={answers} onChangeAnswers={showQuestions} />
      ) : (
        <RiderQuestions form={form} onSubmit={setAnswers} />
      )}
    </Screen>
  );
}
