import type { ReactNode } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';

/** Without `onBack`, the back button leaves the screen. */
export function StepLayout({ onBack, children }: { onBack?: () => void; children: ReactNode }) {
  return (
    <Screen>
      <Header onBack={onBack} />
      <ScrollBody>{children}</ScrollBody>
    </Screen>
  );
}
