import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStaffBannersQuery } from '../../api/staffBanners';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../lib/navigation';
import { QueryFallback } from '../shared/QueryFallback';
import { BannerForm } from './BannerForm';

export function StaffBannerFormScreen({ route }: ScreenProps<'StaffBannerForm'>) {
  const { t } = useTranslation();
  const bannerId = route.params?.bannerId;
  return (
    <Screen>
      <Header title={t(bannerId ? 'staffBanners.editTitle' : 'staffBanners.newTitle')} />
      {bannerId ? <ExistingBannerForm bannerId={bannerId} /> : <BannerForm />}
    </Screen>
  );
}

function ExistingBannerForm({ bannerId }: { bannerId: string }) {
  const { t } = useTranslation();
  const bannersQuery = useStaffBannersQuery();
  const listedBanner = bannersQuery.data?.items.find(({ id }) => id === bannerId);
  // The form keeps the banner that it opened with, so it stays mounted while a deletion closes the screen.
  const [banner, setBanner] = useState(listedBanner);
  if (!banner && listedBanner) setBanner(listedBanner);

  if (banner) return <BannerForm banner={banner} />;
  if (!bannersQuery.data) return <QueryFallback query={bannersQuery} />;
  return <EmptyState illustration="emptySearch" title={t('common.notFoundTitle')} message={t('errors.not_found')} />;
}
