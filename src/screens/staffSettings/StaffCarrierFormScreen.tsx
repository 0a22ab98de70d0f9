import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSaveCarrierMutation, type Carrier } from '../../api/staffSettings';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { ScrollBody } from '../../components/ScrollBody';
import { FormTextField } from '../../components/TextField';
import { createRequiredRules } from '../../i18n/textRules';
import type { ScreenProps } from '../../lib/navigation';
import { FormSwitchRow } from '../shared/FormSwitchRow';
import { useFormSubmit } from '../shared/useFormSubmit';
import { SettingsFrame } from './SettingsFrame';

const NEW_CARRIER = { name: '', trackingUrlTemplate: '', isActive: true };

function CarrierForm({ carrier }: { carrier: Carrier | undefined }) {
  const { t } = useTranslation();
  const { name, trackingUrlTemplate, isActive } = carrier ?? NEW_CARRIER;
  const form = useForm({ defaultValues: { name, trackingUrlTemplate, isActive } });
  const saveMutation = useSaveCarrierMutation(carrier?.id);
  const { submitForm } = useFormSubmit(form, saveMutation, (values) => values);

  return (
    <>
      <ScrollBody>
        <FormTextField
          control={form.control}
          name="name"
          rules={createRequiredRules(2)}
          label={t('staffSettings.carriers.name')}
          maxLength={40}
          autoCapitalize="words"
        />
        <FormTextField
          control={form.control}
          name="trackingUrlTemplate"
          rules={createRequiredRules()}
          label={t('staffSettings.carriers.trackingUrl')}
          hint={t('staffSettings.carriers.trackingUrlHint')}
          placeholder="https://…?code={n}"
          formatText={(text) => text.replace(/\s/g, '')}
          maxLength={300}
          multiline
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <RowGroup>
          <FormSwitchRow
            control={form.control}
            name="isActive"
            title={t('staffSettings.carriers.active')}
            subtitle={t('staffSettings.carriers.activeHint')}
          />
        </RowGroup>
      </ScrollBody>
      <ActionBar>
        <Button label={t('common.save')} isLoading={saveMutation.isPending} onPress={submitForm} />
      </ActionBar>
    </>
  );
}

export function StaffCarrierFormScreen({ route }: ScreenProps<'StaffCarrierForm'>) {
  const { t } = useTranslation();
  const carrierId = route.params?.carrierId;
  return (
    <SettingsFrame title={t(carrierId ? 'staffSettings.carriers.edit' : 'staffSettings.carriers.add')}>
      {({ carriers }) => <CarrierForm carrier={carriers.find(({ id }) => id === carrierId)} />}
    </SettingsFrame>
  );
}
