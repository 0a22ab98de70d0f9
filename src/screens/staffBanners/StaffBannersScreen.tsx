import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useReorderBannersMutation, useStaffBannersQuery, type StaffBanner } from '../../api/staffBanners';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { CardsSkeleton } from '../../components/Skeleton';
import { OfflineBanner } from '../shared/OfflineBanner';
import { QueryFallback } from '../shared/QueryFallback';
import { BannerListItem } from './BannerListItem';

export function StaffBannersScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const bannersQuery = useStaffBannersQuery();
  const banners = bannersQuery.data?.items;
  const openNewBanner = () => navigation.navigate('StaffBannerForm');

  return (
    <Screen>
      <Header title={t('staffBanners.title')}>
        <IconButton icon="add" label={t('staffBanners.add')} onPress={openNewBanner} />
      </Header>
      {!banners && <QueryFallback query={bannersQuery} skeleton={<CardsSkeleton heights={[232, 232, 232]} />} />}
      {banners?.length === 0 && (
        <EmptyState
          illustration="emptyInbox"
          title={t('staffBanners.emptyTitle')}
          message={t('staffBanners.emptyBody')}
        >
          <Button icon="add" label={t('staffBanners.addFirst')} onPress={openNewBanner} />
        </EmptyState>
      )}
      {banners && banners.length > 0 && (
        <>
          <OfflineBanner />
          <BannerList banners={banners} onRefresh={bannersQuery.refetch} />
        </>
      )}
    </Screen>
  );
}

function BannerList({ banners, onRefresh }: { banners: StaffBanner[]; onRefresh: () => Promise<unknown> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reorderMutation = useReorderBannersMutation();

  function moveBanner(bannerId: string, toIndex: number) {
    const ids = banners.map(({ id }) => id).filter((id) => id !== bannerId);
    ids.splice(toIndex, 0, bannerId);
    reorderMutation.mutate(ids);
  }

  return (
    <ScrollBody onRefresh={onRefresh}>
      <AppText color="textSecondary">{t('staffBanners.orderHint')}</AppText>
      {banners.map((banner, index) => (
        <BannerListItem
          key={banner.id}
          banner={banner}
          canMoveUp={index > 0 && !reorderMutation.isPending}
          canMoveDown={index < banners.length - 1 && !reorderMutation.isPending}
          onMove={(offset) => moveBanner(banner.id, index + offset)}
          onEdit={() => navigation.navigate('StaffBannerForm', { bannerId: banner.id })}
        />
      ))}
    </ScrollBody>
  );
}
