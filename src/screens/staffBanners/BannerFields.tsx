import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { DateField } from '../../components/DateField';
import { FieldRow } from '../../components/FieldRow';
import { FormSectionHeader } from '../../components/FormSectionHeader';
import { FormTextField } from '../../components/TextField';
import { createRequiredRules } from '../../i18n/textRules';
import { FormDateField } from '../shared/FormDateField';
import { LinkTargetField } from '../shared/LinkTargetField';
import { isLinkTargetComplete } from '../shared/linkTargets';
import type { BannerFormValues } from './bannerFormValues';

interface FieldGroupProps {
  control: Control<BannerFormValues>;
}

const TEXT_FIELDS = [
  { name: 'eyebrow', englishName: 'englishEyebrow', maxLength: 24 },
  { name: 'title', englishName: 'englishTitle', maxLength: 32 },
  { name: 'subtitle', englishName: 'englishSubtitle', maxLength: 48 },
] as const;

export function BannerTextFields({ control }: FieldGroupProps) {
  const { t } = useTranslation();

  return (
    <>
      <FormSectionHeader title={t('staffBanners.turkishTexts')} />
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
      <FormSectionHeader title={t('staffBanners.englishTexts')} hint={t('staffBanners.englishHint')} />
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
    </>
  );
}

export function BannerLinkFields({ control, productTitle }: FieldGroupProps & { productTitle?: string | null }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name: 'target',
    rules: { validate: (target) => isLinkTargetComplete(target) || t('errors.required') },
  });
  return (
    <>
      <FormSectionHeader title={t('staffBanners.link')} />
      <LinkTargetField
        value={field.value}
        onChange={field.onChange}
        initialProductTitle={productTitle}
        error={fieldState.error?.message}
      />
    </>
  );
}

export function BannerDateFields({ control }: FieldGroupProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name: 'endDay',
    rules: { validate: (endDay, { startDay }) => !endDay || endDay >= startDay || t('errors.range_reversed') },
  });
  return (
    <>
      <FormSectionHeader title={t('staffBanners.dates')} />
      <FieldRow>
        <FormDateField control={control} name="startDay" rules={{ deps: 'endDay' }} label={t('staff.firstDay')} />
        <DateField
          label={t('staff.lastDay')}
          placeholder={t('staffBanners.noEnd')}
          day={field.value}
          error={fieldState.error?.message}
          onChange={field.onChange}
        />
      </FieldRow>
      {field.value && (
        <Button
          isCompact
          variant="secondary"
          label={t('staffBanners.removeEnd')}
          onPress={() => field.onChange(null)}
        />
      )}
    </>
  );
}
