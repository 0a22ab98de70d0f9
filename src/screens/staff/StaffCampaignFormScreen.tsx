import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAudienceQuery, useSendCampaignMutation } from '../../api/campaigns';
import type { Schemas } from '../../api/client';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { CardsSkeleton } from '../../components/Skeleton';
import { FormTextField } from '../../components/TextField';
import { MARKETING_TOPICS, TOPIC_STYLES } from '../../constants/notificationTopics';
import { createRequiredRules } from '../../i18n/textRules';
import { formatInteger } from '../../lib/money';
import { confirmAction, showErrorToast } from '../../stores/overlays';
import { FormSelectField } from '../shared/FormSelectField';
import { QueryFallback } from '../shared/QueryFallback';
import { useFormSubmit } from '../shared/useFormSubmit';
import { EMPTY_CAMPAIGN_VALUES, toCampaignBody } from './campaignFormValues';
import { CampaignLinkField } from './CampaignLinkField';
import { PushPreview } from './PushPreview';

const MAX_TITLE_LENGTH = 65;
const MAX_BODY_LENGTH = 240;

function CampaignForm({ audience }: { audience: Schemas['CampaignAudience'] }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: EMPTY_CAMPAIGN_VALUES });
  const { control } = form;
  const [topic, title, body] = useWatch({ control, name: ['topic', 'title', 'body'] });
  const sendMutation = useSendCampaignMutation();
  const recipientCount = audience[topic];

  async function confirmSending() {
    if (recipientCount === 0) {
      showErrorToast(t('staff.campaigns.noAudience'));
      return false;
    }
    return confirmAction({
      title: t('staff.campaigns.confirmTitle', { count: recipientCount, countText: formatInteger(recipientCount) }),
      message: t('staff.campaigns.confirmBody', { title: title.trim() }),
      confirmLabel: t('staff.campaigns.confirm'),
    });
  }

  const { submitForm } = useFormSubmit(form, sendMutation, toCampaignBody, {
    savedMessage: t('staff.campaigns.started'),
    shouldSave: confirmSending,
  });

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
        {recipientCount === 0 && (
          <Notice
            tone="warning"
            title={t('staff.campaigns.noAudience')}
            message={t('staff.campaigns.noAudienceHint')}
          />
        )}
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
        <FormSelectField
          control={control}
          name="topic"
          label={t('staff.campaigns.topic')}
          hint={describeAudience(recipientCount)}
          options={topicOptions}
        />
        <CampaignLinkField control={control} />
      </ScrollBody>
      <ActionBar>
        <Button
          label={t('staff.campaigns.send')}
          icon="paper-plane"
          isLoading={sendMutation.isPending}
          onPress={submitForm}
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
