import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCampaignsQuery } from '../../api/campaigns';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { CardsSkeleton } from '../../components/Skeleton';
import { OfflineBanner } from '../shared/OfflineBanner';
import { PagedList } from '../shared/PagedList';
import { CampaignCard } from './CampaignCard';

export function StaffCampaignsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const campaignsQuery = useCampaignsQuery();

  return (
    <Screen>
      <Header title={t('staff.areas.StaffCampaigns')} />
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
          />
        }
      />
      <ActionBar>
        <Button label={t('staff.campaigns.new')} icon="add" onPress={() => navigation.navigate('StaffCampaignForm')} />
      </ActionBar>
    </Screen>
  );
}
