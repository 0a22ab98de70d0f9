import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { sendSignInCode, type IdentifierKind, type SentCode } from '../../api/auth';
import { useShopConfigQuery } from '../../api/shopConfig';
import { Button } from '../../components/Button';
import { SegmentedControl } from '../../components/SegmentedControl';
import { RecipientForm } from './RecipientForm';
import { StepHeading } from './StepHeading';

interface RecipientStepProps {
  previousCode: SentCode | null;
  onSent: (sentCode: SentCode) => void;
}

export function RecipientStep({ previousCode, onSent }: RecipientStepProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const signInMethods = useShopConfigQuery().data?.signInMethods ?? [];
  const [kind, setKind] = useState<IdentifierKind>(previousCode?.kind ?? 'email');

  return (
    <>
      <StepHeading title={t('auth.title')}>{t('auth.introduction')}</StepHeading>
      {signInMethods.length > 1 && (
        <SegmentedControl
          segments={signInMethods.map((method) => ({ value: method, label: t(`auth.${method}.name`) }))}
          value={kind}
          onChange={setKind}
        />
      )}
      <RecipientForm key={kind} kind={kind} sendCode={sendSignInCode} previousCode={previousCode} onSent={onSent} />
      <Button
        variant="plain"
        isCompact
        icon="shield-checkmark-outline"
        label={t('auth.readPrivacyNotice')}
        onPress={() => navigation.navigate('PrivacyNotice')}
      />
    </>
  );
}
