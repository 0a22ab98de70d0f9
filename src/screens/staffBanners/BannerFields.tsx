import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DateField } from '../../components/DateField';
import { Row } from '../../components/Row';
import { FormTextField } from '../../components/TextField';
import { spacing } from '../../constants/theme';
import { createRequiredRules } from '../../i18n/textRules';
import type { BannerFormValues } from './bannerFormValues';

interface FieldGroupProps {
  control: Control<BannerFormValues>;
}

const TEXT_FIELDS = [
  { name: 'eyebrow', englishName: 'englishEyebrow', maxLength: 24 },
  { name: 'title', englishName: 'englishTitle', maxLength: 32 },
  { name: 'subtitle', englishName: 'englishSubtitle', maxLength: 48 },
] as const;

export function FormSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Card>
      <AppText role="heading" variant="title3">
        {title}
      </AppText>
      {children}
    </Card>
  );
}

export function BannerTextFields({ control }: FieldGroupProps) {
  const { t } = useTranslation();

  return (
    <>
      <FormSection title={t('staffBanners.turkishTexts')}>
        {TEXT_FIELDS.map(({ name, maxLength }) => (
          <FormTextField
            key={name}
            hasCounter
            control={control}
            name={name}
            label={t(`staffBanners.fields.${name}`)}
            maxLength={maxLength}
            rules={name === 'title' ? createRequiredRules() : undefined}
          />
        ))}
      </FormSection>
      <FormSection title={t('staffBanners.englishTexts')}>
        <AppText variant="caption" color="textMuted">
          {t('staffBanners.englishHint')}
        </AppText>
        {TEXT_FIELDS.map(({ englishName, maxLength }) => (
          <FormTextField
            key={englishName}
            hasCounter
            control={control}
            name={englishName}
            label={t(`staffBanners.fields.${englishName}`)}
            maxLength={maxLength}
          />
        ))}
      </FormSection>
    </>
  );
}

export function BannerDateFields({ control }: FieldGroupProps) {
  const { t } = useTranslation();
  const start = useController({ control, name: 'startDay', rules: { deps: 'endDay' } });
  const end = useController({
    control,
    name: 'endDay',
    rules: { validate: (endDay, { startDay }) => !endDay || endDay >= startDay || t('staffBanners.endBeforeStart') },
  });

  return (
    <FormSection title={t('staffBanners.dates')}>
      <Row gap={spacing.sm} style={styles.dates}>
        <DateField
          label={t('staffBanners.startDay')}
          day={start.field.value}
          onChange={start.field.onChange}
          containerStyle={styles.date}
        />
        <DateField
          label={t('staffBanners.endDay')}
          placeholder={t('staffBanners.noEnd')}
          day={end.field.value}
          error={end.fieldState.error?.message}
          onChange={end.field.onChange}
          containerStyle={styles.date}
        />
      </Row>
      {end.field.value && (
        <Button
          isCompact
          variant="secondary"
          label={t('staffBanners.removeEnd')}
          onPress={() => end.field.onChange(null)}
        />
      )}
    </FormSection>
  );
}

const styles = StyleSheet.create({
  dates: { flexWrap: 'wrap', alignItems: 'flex-start' },
  date: { flexGrow: 1, flexBasis: 152 },
});
