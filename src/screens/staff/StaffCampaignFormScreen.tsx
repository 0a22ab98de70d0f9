import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAudienceQuery } from '../../api/campaigns';
import type { Schemas } from '../../api/client';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { CardsSkeleton } from '../../components/Skeleton';
import { FormTextField } from '../../components/TextField';
import { MARKETING_TOPICS, TOPIC_STYLES } from '../../constants/notificationTopics';
import { createRequiredRules } from '../../i18n/textRules';
import { formatInteger } from '../../lib/money';
import { QueryFallback } from '../shared/QueryFallback';
import { SelectField } from '../shared/SelectField';
import { CampaignLinkField } from './CampaignLinkField';
import { PushPreview } from './PushPreview';
import { useCampaignForm } from './useCampaignForm';

const MAX_TITLE_LENGTH = 65;
const MAX_BODY_LENGTH = 240;

function CampaignForm({ audience }: { audience: Schemas['CampaignAudience'] }) {
  const { t } = useTranslation();
  const { control, submitForm, isSending } = useCampaignForm(audience);
  const { value: topic, onChange: changeTopic } = useController({ control, name: 'topic' }).field;
  const [title, body] = useWatch({ control, name: ['title', 'body'] });

  const describeAudience = (count: number) => t('staff.campaigns.audience', { count, countText: formatInteger(count) });
  const topicOptions = MARKETING_TOPICS.map((value) => ({
    value,
    title: t(`notifications.topics.${value}`),
    subtitle: describeAudience(audience[value]),
    ...TOPIC_STYLES[value],
  }));

  return (
    <>
      <ScrollBody>
        <PushPreview title={title.trim()} body={body.trim()} />
        <FormTextField
          control={control}
          name="title"
          rules={createRequiredRules()}
          label={t('staff.campaigns.title')}
          maxLength={MAX_TITLE_LENGTH}
          hasCounter
        />
        <FormTextField
          control={control}
          name="body"
          rules={createRequiredRules()}
          label={t('staff.campaigns.body')}
          maxLength={MAX_BODY_LENGTH}
          hasCounter
          multiline
        />
        <SelectField
          label={t('staff.campaigns.topic')}
          hint={describeAudience(audience[topic])}
          options={topicOptions}
          value={topic}
          onChange={changeTopic}
        />
        <CampaignLinkField control={control} />
      </ScrollBody>
      <ActionBar>
        <Button
          label={t('staff.campaigns.send')}
          icon="paper-plane"
          isLoading={isSending}
          onPress={() => void submitForm()}
        />
      </ActionBar>
    </>
  );
}

export function StaffCampaignFormScreen() {
  const { t } = useTranslation();
  const audienceQuery = useAudienceQuery();

  return (
    <Screen>
      <Header title={t('staff.campaigns.new')} />
      {audienceQuery.data ? (
        <CampaignForm audience={audienceQuery.data} />
      ) : (
        <QueryFallback query={audienceQuery} skeleton={<CardsSkeleton heights={[92, 72, 128, 72]} />} />
      )}
    </Screen>
  );
}
