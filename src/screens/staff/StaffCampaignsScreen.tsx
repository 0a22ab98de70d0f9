import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCampaignsQuery } from '../../api/campaigns';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { CardsSkeleton } from '../../components/Skeleton';
import { OfflineBanner } from '../shared/OfflineBanner';
import { PagedList } from '../shared/PagedList';
import { CampaignCard } from './CampaignCard';

export function StaffCampaignsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const campaignsQuery = useCampaignsQuery();
  const openNewCampaign = () => navigation.navigate('StaffCampaignForm');

  return (
    <Screen>
      <Header title={t('staff.areas.StaffCampaigns')}>
        <IconButton icon="add" label={t('staff.campaigns.new')} onPress={openNewCampaign} />
      </Header>
      {campaignsQuery.data && <OfflineBanner />}
      <PagedList
        query={campaignsQuery}
        renderItem={({ item }) => <CampaignCard campaign={item} />}
        skeleton={<CardsSkeleton heights={[150, 150, 150]} />}
        emptyState={
          <EmptyState
            illustration="emptyInbox"
            title={t('staff.campaigns.emptyTitle')}
            message={t('staff.campaigns.emptyBody')}
          >
            <Button icon="add" label={t('staff.campaigns.addFirst')} onPress={openNewCampaign} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
