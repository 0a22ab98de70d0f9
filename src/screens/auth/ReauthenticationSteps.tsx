import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  createReauthenticationCodeSender,
  reauthenticateUser,
  useRequestCodeMutation,
  type IdentifierKind,
  type SentCode,
} from '../../api/auth';
import type { User } from '../../api/session';
import { useShopConfigQuery } from '../../api/shopConfig';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldFrame';
import { OptionRow } from '../../components/OptionRow';
import { IDENTIFIER_STYLES } from '../../constants/identifiers';
import { spacing } from '../../constants/theme';
import { getErrorMessage } from '../../i18n/errorMessages';
import { formatPhone } from '../../lib/phone';
import { CodeStep } from './CodeStep';
import { StepHeading } from './StepHeading';
import { StepLayout } from './StepLayout';

interface ReauthenticationStepsProps {
  user: User;
  replacedKind: IdentifierKind;
  onReauthenticated: (reauthenticationToken: string) => void;
}

/** Asks which current identifier should get a code, then for that code. */
export function ReauthenticationSteps({ user, replacedKind, onReauthenticated }: ReauthenticationStepsProps) {
  const { t } = useTranslation();
  const signInMethods = useShopConfigQuery().data?.signInMethods ?? [replacedKind];
  const recipientKinds = signInMethods.filter((method) => user[method]);
  const [recipientKind, setRecipientKind] = useState(replacedKind);
  const [sentCode, setSentCode] = useState<SentCode | null>(null);
  const sendCode = createReauthenticationCodeSender(replacedKind);
  const request = useRequestCodeMutation(sendCode);
  const showRecipientStep = () => setSentCode(null);

  function selectRecipient(kind: IdentifierKind) {
    setRecipientKind(kind);
    request.reset();
  }

  if (sentCode) {
    return (
      <StepLayout onBack={showRecipientStep}>
        <CodeStep
          sentCode={sentCode}
          sendCode={sendCode}
          submitLabel={t('common.continue')}
          backLabel={recipientKinds.length > 1 ? t('auth.useOtherRecipient') : undefined}
          onVerify={(verification) => reauthenticateUser(replacedKind, verification).then(onReauthenticated)}
          onBack={showRecipientStep}
        />
      </StepLayout>
    );
  }
  return (
    <StepLayout>
      <StepHeading title={t(`auth.${replacedKind}.replace`)}>{t('auth.reauthenticationIntroduction')}</StepHeading>
      <View role="radiogroup" style={styles.options}>
        {recipientKinds.map((kind) => (
          <OptionRow
            key={kind}
            {...IDENTIFIER_STYLES[kind]}
            title={t(`auth.${kind}.channel`)}
            subtitle={formatPhone(user[kind] ?? '')}
            isSelected={kind === recipientKind}
            onPress={() => selectRecipient(kind)}
          />
        ))}
      </View>
      {request.error && <FieldError message={getErrorMessage(request.error)} />}
      <Button
        label={t('auth.sendCode')}
        isLoading={request.isPending}
        onPress={() =>
          request.mutate({ kind: recipientKind, recipient: user[recipientKind] ?? '' }, { onSuccess: setSentCode })
        }
      />
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
});
