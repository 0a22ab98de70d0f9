import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { sendNewIdentifierCode, type IdentifierKind, type SentCode, type Verification } from '../../api/auth';
import { CodeStep } from './CodeStep';
import { RecipientForm } from './RecipientForm';
import { StepHeading } from './StepHeading';
import { StepLayout } from './StepLayout';

interface NewIdentifierStepsProps {
  kind: IdentifierKind;
  title: string;
  introduction: string;
  onVerify: (verification: Verification) => Promise<void>;
}

/** Asks for a new email or phone, then for the code that is sent to it. */
export function NewIdentifierSteps({ kind, title, introduction, onVerify }: NewIdentifierStepsProps) {
  const { t } = useTranslation();
  const [sentCode, setSentCode] = useState<SentCode | null>(null);
  const [isEnteringCode, setIsEnteringCode] = useState(false);
  const showRecipientStep = () => setIsEnteringCode(false);

  function showCodeStep(newSentCode: SentCode) {
    setSentCode(newSentCode);
    setIsEnteringCode(true);
  }

  if (isEnteringCode && sentCode) {
    return (
      <StepLayout onBack={showRecipientStep}>
        <CodeStep
          sentCode={sentCode}
          sendCode={sendNewIdentifierCode}
          submitLabel={t('auth.verify')}
          backLabel={t(`auth.${sentCode.kind}.change`)}
          onVerify={onVerify}
          onBack={showRecipientStep}
        />
      </StepLayout>
    );
  }
  return (
    <StepLayout>
      <StepHeading title={title}>{introduction}</StepHeading>
      <RecipientForm kind={kind} sendCode={sendNewIdentifierCode} previousCode={sentCode} onSent={showCodeStep} />
    </StepLayout>
  );
}
