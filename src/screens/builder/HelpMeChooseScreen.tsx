import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import type { RiderAnswers } from '../../api/builder';
import { ActionBar } from '../../components/ActionBar';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { FieldError } from '../../components/FieldFrame';
import { Header } from '../../components/Header';
import { OptionRow } from '../../components/OptionRow';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { spacing } from '../../constants/theme';
import { parseKurus } from '../../lib/parseKurus';
import { FormAmountField } from '../shared/FormAmountField';

interface RiderFormValues {
  shoeSize: number | null;
  terrain: RiderAnswers['terrain'];
  budget: string;
}

const SHOE_SIZES = Array.from({ length: 18 }, (_, index) => 29 + index);
const MAX_BUDGET_KURUS = 100_000_000;
const TERRAINS = [
  { value: 'mixed', icon: 'deck', accent: 'accentCoral' },
  { value: 'street', icon: 'street', accent: 'accentViolet' },
  { value: 'park', icon: 'park', accent: 'accentLime' },
  { value: 'rough', icon: 'trail-sign', accent: 'accentBlue' },
] as const;

export function HelpMeChooseScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { control, handleSubmit } = useForm<RiderFormValues>({
    defaultValues: { shoeSize: null, terrain: 'mixed', budget: '' },
  });
  const shoeSize = useController({ control, name: 'shoeSize', rules: { required: t('builder.shoeSizeRequired') } });
  const terrain = useController({ control, name: 'terrain' });

  function openSuggestion(values: RiderFormValues) {
    navigation.navigate('Suggestion', {
      shoeSize: String(values.shoeSize),
      terrain: values.terrain,
      budgetKurus: parseKurus(values.budget).kurus?.toString(),
    });
  }

  function submitAnswers() {
    // The sizes can be scrolled out of view, and take no focus.
    void handleSubmit(openSuggestion, (errors) => errors.shoeSize && scrollRef.current?.scrollTo({ y: 0 }))();
  }

  return (
    <Screen>
      <Header title={t('builder.helpTitle')} />
      <ScrollBody ref={scrollRef} contentStyle={styles.content}>
        <AppText color="textSecondary">{t('builder.helpIntroduction')}</AppText>
        <View style={styles.question}>
          <QuestionTitle position={1} title={t('builder.shoeSizeQuestion')} />
          <AppText variant="caption" color="textMuted">
            {t('builder.shoeSizeHint')}
          </AppText>
          <View role="radiogroup" aria-label={t('builder.shoeSizeQuestion')} style={styles.sizes}>
            {SHOE_SIZES.map((size) => (
              <View key={size} style={styles.size}>
                <Chip
                  label={String(size)}
                  isSelected={shoeSize.field.value === size}
                  onPress={() => shoeSize.field.onChange(size)}
                />
              </View>
            ))}
          </View>
          <FieldError message={shoeSize.fieldState.error?.message} />
        </View>
        <View style={styles.question}>
          <QuestionTitle position={2} title={t('builder.terrainQuestion')} />
          {TERRAINS.map(({ value, ...iconProps }) => (
            <OptionRow
              key={value}
              {...iconProps}
              title={t(`builder.terrains.${value}.title`)}
              subtitle={t(`builder.terrains.${value}.subtitle`)}
              isSelected={terrain.field.value === value}
              onPress={() => terrain.field.onChange(value)}
            />
          ))}
        </View>
        <View style={styles.question}>
          <QuestionTitle position={3} title={t('builder.budgetQuestion')} />
          <FormAmountField
            control={control}
            name="budget"
            label={t('builder.budgetLabel')}
            placeholder={t('builder.budgetPlaceholder')}
            maxKurus={MAX_BUDGET_KURUS}
            isOptional
          />
        </View>
      </ScrollBody>
      <ActionBar>
        <Button label={t('builder.suggest')} icon="sparkles" onPress={submitAnswers} />
      </ActionBar>
    </Screen>
  );
}

function QuestionTitle({ position, title }: { position: number; title: string }) {
  return (
    <AppText role="heading" variant="title3">
      {position}. {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.screen },
  question: { gap: spacing.sm },
  sizes: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  size: { width: '16.66%', alignItems: 'center' },
});
