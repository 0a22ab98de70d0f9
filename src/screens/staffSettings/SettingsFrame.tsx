import type { ReactNode } from 'react';
import { useShopSettingsQuery, type ShopSettings } from '../../api/staffSettings';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { CardsSkeleton } from '../../components/Skeleton';
import { QueryFallback } from '../shared/QueryFallback';

interface SettingsFrameProps {
  title: string;
  headerAction?: ReactNode;
  children: (settings: ShopSettings) => ReactNode;
}

/** A screen whose content needs the shop settings. */
export function SettingsFrame({ title, headerAction, children: renderContent }: SettingsFrameProps) {
  const query = useShopSettingsQuery();
  return (
    <Screen>
      <Header title={title}>{headerAction}</Header>
      {query.data ? (
        renderContent(query.data)
      ) : (
        <QueryFallback query={query} skeleton={<CardsSkeleton heights={[64, 64, 64, 64]} />} />
      )}
    </Screen>
  );
}
