import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { FormTextField } from '../../components/TextField';
import { createRequiredRules } from '../../i18n/textRules';
import { FormSwitchRow } from '../shared/FormSwitchRow';
import type { VideoFormValues } from './videoFormValues';
import { ProductsField, SpotField } from './VideoLinkFields';

/** The fields that a new video and an edited one share. */
export function VideoFields({ control }: { control: Control<VideoFormValues> }) {
  const { t } = useTranslation();
  const isPublished = useWatch({ control, name: 'published' });

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={t('staffVideos.title')}
        maxLength={80}
        hasCounter
        rules={createRequiredRules()}
      />
      <FormTextField
        control={control}
        name="tags"
        label={t('staffVideos.tags')}
        hint={t('staffVideos.tagsHint')}
        placeholder="#ollie #rail"
        maxLength={250}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <SpotField control={control} />
      <ProductsField control={control} />
      <RowGroup>
        <FormSwitchRow
          control={control}
          name="published"
          icon={isPublished ? 'eye' : 'eye-off'}
          accent={isPublished ? 'accentLime' : 'textSecondary'}
          title={t('staffVideos.states.published')}
          subtitle={t(isPublished ? 'staffVideos.publishedHint' : 'staffVideos.hiddenHint')}
        />
      </RowGroup>
    </>
  );
}
