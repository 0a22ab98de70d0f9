import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Overview } from '../../api/reports';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import { SectionHeader } from '../../components/SectionHeader';
import { spacing } from '../../constants/theme';

type SetupStep = Overview['setupSteps'][number];

// Card payment is configured on the server, so it has no screen.
const STEPS = {
  seller: { icon: 'storefront', screen: 'StaffSeller' },
  product: { icon: 'deck', screen: 'StaffProducts' },
  bankAccount: { icon: 'business', screen: 'StaffBankAccount' },
  cardPayment: { icon: 'card', screen: null },
} as const;

function SetupStepRow({ step: { id, isDone, isRequired } }: { step: SetupStep }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon, screen } = STEPS[id];
  const title = t(`staff.setup.steps.${id}`);

  if (isDone) {
    const checkmark = <IconCircle icon="checkmark" accent="accentLime" isFilled />;
    return <ListRow title={title} subtitle={t('staff.setup.done')} leading={checkmark} />;
  }
  return (
    <ListRow
      title={title}
      subtitle={t(`staff.setup.hints.${id}`)}
      icon={icon}
      accent={isRequired ? 'accentMustard' : 'textSecondary'}
      onPress={screen ? () => navigation.navigate(screen) : undefined}
    />
  );
}

/** What is missing before the shop can take orders. */
export function SetupChecklist({ steps }: { steps: SetupStep[] }) {
  const { t } = useTranslation();
  const requiredSteps = steps.filter((step) => step.isRequired);
  const doneCount = requiredSteps.filter((step) => step.isDone).length;

  return (
    <RowGroup>
      <View style={styles.summary}>
        <Row>
          <AppText role="heading" variant="title2" style={styles.title}>
            {t('staff.setup.title')}
          </AppText>
          <AppText variant="label" color="textSecondary">
            {doneCount} / {requiredSteps.length}
          </AppText>
        </Row>
        <AppText color="textSecondary">
          {t('staff.setup.remaining', { count: requiredSteps.length - doneCount })}
        </AppText>
        <ProgressBar progress={doneCount / requiredSteps.length} label={t('staff.setup.title')} />
      </View>
      {steps.map((step) => (
        <SetupStepRow key={step.id} step={step} />
      ))}
    </RowGroup>
  );
}

/** The optional steps that an open shop has not done yet. */
export function OptionalSetupSteps({ steps }: { steps: SetupStep[] }) {
  const { t } = useTranslation();
  const missingSteps = steps.filter((step) => !step.isDone);
  if (missingSteps.length === 0) return null;

  return (
    <View>
      <SectionHeader title={t('staff.setup.optionalTitle')} />
      <RowGroup>
        {missingSteps.map((step) => (
          <SetupStepRow key={step.id} step={step} />
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, paddingVertical: spacing.lg },
  title: { flex: 1 },
});
