import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/client';
import { useShopConfigQuery } from '../../api/shopConfig';
import { RowGroup } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { showErrorToast } from '../../stores/overlays';
import { CopyRow } from '../shared/CopyRow';
import { OfflineBanner } from '../shared/OfflineBanner';
import { QueryFallback } from '../shared/QueryFallback';
import { ProfileSection } from './ProfileSection';

const LEGAL_FIELDS = [
  'tradeName',
  'address',
  'taxOffice',
  'taxNumber',
  'mersisNumber',
  'kepAddress',
  'chamber',
] as const;

function SellerDetails({ seller }: { seller: Schemas['Seller'] }) {
  const { t } = useTranslation();
  const openLink = (url: string) => void openURL(url).catch(() => showErrorToast(t('profile.contact.noApp')));
  return (
    <ScrollBody>
      <RowGroup>
        <ListRow
          icon="call-outline"
          accent="accentLime"
          title={t('profile.contact.call')}
          subtitle={seller.phone}
          onPress={() => openLink(`tel:${seller.phone.replaceAll(' ', '')}`)}
        />
        <ListRow
          icon="mail-outline"
          accent="accentBlue"
          title={t('profile.contact.write')}
          subtitle={seller.email}
          onPress={() => openLink(`mailto:${seller.email}`)}
        />
      </RowGroup>
      <ProfileSection title={t('profile.contact.sellerSection')}>
        {LEGAL_FIELDS.map((name) => {
          const value = seller[name];
          return value ? <CopyRow key={name} label={t(`profile.seller.${name}`)} value={value} /> : null;
        })}
      </ProfileSection>
    </ScrollBody>
  );
}

export function ContactScreen() {
  const { t } = useTranslation();
  const query = useShopConfigQuery();

  function renderContent() {
    if (!query.data) return <QueryFallback query={query} />;
    if (query.data.seller) return <SellerDetails seller={query.data.seller} />;
    return (
      <EmptyState
        illustration="emptyInbox"
        title={t('profile.contact.emptyTitle')}
        message={t('profile.contact.emptyBody')}
      />
    );
  }

  return (
    <Screen>
      <Header title={t('profile.contact.title')} />
      {query.data && <OfflineBanner />}
      {renderContent()}
    </Screen>
  );
}
