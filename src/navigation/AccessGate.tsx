import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUserQuery } from '../api/session';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Header } from '../components/Header';
import { Screen } from '../components/Screen';
import { QueryFallback } from '../screens/shared/QueryFallback';
import { useRequireSignIn } from '../screens/shared/useRequireSignIn';
import { useIsSignedIn } from '../stores/session';
import type { ScreenAccess } from './screenDefinitions';

/** Renders a screen only for the users it is meant for; a deep link can open any screen. */
export function AccessGate({ access, children }: { access: ScreenAccess; children: ReactNode }) {
  const isSignedIn = useIsSignedIn();
  const isStaff = useCurrentUserQuery().data?.isStaff;
  if (access === 'public' || (isSignedIn && (access === 'user' || isStaff))) return children;

  return (
    <Screen>
      <Header />
      {isSignedIn ? <StaffOnlyState /> : <SignInRequiredState />}
    </Screen>
  );
}

function StaffOnlyState() {
  const { t } = useTranslation();
  const userQuery = useCurrentUserQuery();
  if (!userQuery.data) return <QueryFallback query={userQuery} />;
  return (
    <EmptyState illustration="emptySearch" title={t('common.staffOnlyTitle')} message={t('common.staffOnlyBody')} />
  );
}

function SignInRequiredState() {
  const { t } = useTranslation();
  const requireSignIn = useRequireSignIn();
  return (
    <EmptyState illustration="signIn" title={t('common.signInRequiredTitle')} message={t('common.signInRequiredBody')}>
      <Button label={t('common.signIn')} onPress={() => requireSignIn()} />
    </EmptyState>
  );
}
