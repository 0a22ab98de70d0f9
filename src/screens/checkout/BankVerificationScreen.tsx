import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isOrderConfirmed } from '../../api/checkout';
import { isPaymentAuthorizing, useOrderQuery } from '../../api/orders';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Icon } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { colors, radii, spacing } from '../../constants/theme';
import type { ScreenProps } from '../../lib/navigation';
import { useServices } from '../../services/ServicesContext';
import { useChallengeStore } from '../../stores/checkout';
import { showErrorToast } from '../../stores/overlays';
import { OfflineBanner } from '../shared/OfflineBanner';
import { useLeaveGuard } from './useLeaveGuard';
import { useOrderConfirmation } from './useOrderConfirmation';

const hasPath = (url: string, path: string) => url.split('?')[0]?.endsWith(path);

/** Shows the bank's 3D Secure page. The result always comes from the order on the server, never from the page. */
export function BankVerificationScreen({ route }: ScreenProps<'BankVerification'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { BankPage, apiUrl } = useServices();
  const paddingBottom = useSafeAreaInsets().bottom;
  const challenge = useChallengeStore((state) => state.challenge);
  const { data: order, refetch } = useOrderQuery(route.params.orderId, { isPolling: true });
  const [pageState, setPageState] = useState<'open' | 'finished' | 'loadFailed' | 'callbackFailed'>('open');

  const attempt = order?.lastPayment?.id === challenge?.attemptId ? order?.lastPayment : undefined;
  const isCancelled = order?.status === 'cancelled';
  const isConfirmed = order !== undefined && isOrderConfirmed(order);
  const shouldClose = !isConfirmed && (!challenge || isCancelled || attempt?.status === 'failed');
  const isConfirming = pageState === 'finished' || isPaymentAuthorizing(order) || isConfirmed;

  useOrderConfirmation(order);
  useEffect(() => () => useChallengeStore.setState({ challenge: null }), []);
  useEffect(() => {
    if (isCancelled) showErrorToast(t('checkout.failureReason.order_not_payable'));
  }, [isCancelled, t]);
  useEffect(() => {
    // `goBack` closes the top screen, which is another one after a tap on a push.
    if (shouldClose && isFocused) navigation.goBack();
  }, [shouldClose, isFocused, navigation]);

  useLeaveGuard(pageState === 'open' && !isConfirming && !shouldClose, t('checkout.bank.leaveBody'));

  function handleNavigate(url: string) {
    if (!challenge || !hasPath(url, challenge.resultPath)) return;
    setPageState('finished');
    void refetch();
  }

  async function handleHttpError(url: string) {
    if (!challenge || !hasPath(url, challenge.callbackPath)) return;
    // A callback can fail after the charge, so the order is read before a retry is offered.
    setPageState('finished');
    await refetch();
    setPageState('callbackFailed');
  }

  const isPageCovered = isConfirming || pageState !== 'open';
  return (
    <Screen>
      <Header title={t('checkout.bank.title')}>
        <Icon name="lock-closed" size={18} color="accentLime" />
      </Header>
      <OfflineBanner message={t('common.offlineHint')} />
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        {/* The page stays mounted when covered, so that its request to the callback is not interrupted. */}
        <View aria-hidden={isPageCovered} style={[styles.page, { marginBottom: paddingBottom }]}>
          {challenge && (
            <BankPage
              html={challenge.html}
              baseUrl={apiUrl}
              label={t('checkout.bank.pageTitle')}
              onNavigate={handleNavigate}
              onLoadError={() => setPageState((state) => (state === 'open' ? 'loadFailed' : state))}
              onHttpError={(url) => void handleHttpError(url)}
              onAppLinkError={() => showErrorToast(t('checkout.bank.appMissing'))}
            />
          )}
        </View>
        {isPageCovered && (
          <View style={styles.cover}>
            {isConfirming ? <ConfirmingState /> : <FailureState isCallbackFailure={pageState === 'callbackFailed'} />}
          </View>
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}

function ConfirmingState() {
  const { t } = useTranslation();
  return (
    <View role="status" style={styles.confirming}>
      <ActivityIndicator aria-hidden size="large" color={colors.textPrimary} />
      <AppText role="heading" variant="title2" align="center">
        {t('checkout.bank.confirmingTitle')}
      </AppText>
      <AppText color="textSecondary" align="center">
        {t('checkout.bank.confirmingBody')}
      </AppText>
    </View>
  );
}

function FailureState({ isCallbackFailure }: { isCallbackFailure: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const failure = isCallbackFailure ? 'callbackFailed' : 'loadFailed';
  return (
    <EmptyState
      illustration="offline"
      title={t(`checkout.bank.${failure}Title`)}
      message={t(`checkout.bank.${failure}Body`)}
    >
      <Button label={t('checkout.bank.backToPayment')} onPress={() => navigation.goBack()} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, marginTop: spacing.sm },
  page: { flex: 1, overflow: 'hidden', borderRadius: radii.hero },
  cover: { position: 'absolute', inset: 0, backgroundColor: colors.background },
  confirming: { flex: 1, justifyContent: 'center', gap: spacing.md, padding: spacing.xl, paddingBottom: 96 },
});
