import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { SwitchRow } from '../../components/SwitchRow';
import { LinkTargetField } from '../shared/LinkTargetField';
import { isLinkTargetComplete } from '../shared/linkTargets';
import type { CampaignFormValues } from './campaignFormValues';

export function CampaignLinkField({ control }: { control: Control<CampaignFormValues> }) {
  const { t } = useTranslation();
  const {
    field: { value: target, onChange },
    fieldState,
  } = useController({
    control,
    name: 'target',
    rules: { validate: (value) => value === null || isLinkTargetComplete(value) || t('errors.required') },
  });

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="link"
          title={t('staff.campaigns.addLink')}
          subtitle={t('staff.campaigns.addLinkHint')}
          isOn={target !== null}
          onChange={(isOn) => onChange(isOn ? { type: 'catalog' } : null)}
        />
      </RowGroup>
      {target && <LinkTargetField value={target} onChange={onChange} error={fieldState.error?.message} />}
    </>
  );
}
