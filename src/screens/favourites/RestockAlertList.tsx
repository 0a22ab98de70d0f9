import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '../../api/client';
import { useRestockAlertsQuery, useSetFavouriteMutation } from '../../api/favourites';
import { useNotificationPreferences, useUpdateNotificationPreferencesMutation } from '../../api/notifications';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { PriceText } from '../../components/PriceText';
import { Tag } from '../../components/Tag';
import { spacing } from '../../constants/theme';
import { BrowseCatalogButton } from '../shared/BrowseCatalogButton';
import { PagedList } from '../shared/PagedList';
import { PushPermissionNotice } from '../shared/PushPermissionNotice';
import { SavedItemCard } from './SavedItemCard';

export function RestockAlertList() {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useRestockAlertsQuery()}
      renderItem={({ item }) => <RestockAlertCard alert={item} />}
      ListHeaderComponent={DeliveryNotice}
      emptyState={
        <EmptyState
          illustration="emptyInbox"
          title={t('favourites.noAlertsTitle')}
          message={t('favourites.noAlertsBody')}
        >
          <BrowseCatalogButton />
        </EmptyState>
      }
    />
  );
}

function RestockAlertCard({ alert }: { alert: Schemas['RestockAlert'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mutate: setFavourite } = useSetFavouriteMutation();
  return (
    <SavedItemCard
      image={alert.image}
      caption={`${alert.brand} · ${alert.label}`}
      title={alert.title}
      action={
        <IconButton
          icon="notifications-off-outline"
          variant="plain"
          label={t('favourites.cancelAlert')}
          onPress={() => setFavourite({ list: 'restockVariantIds', id: alert.id, isSaved: false })}
        />
      }
      onPress={() => navigation.navigate('ProductDetail', { productId: alert.productId })}
    >
      <PriceText priceKurus={alert.priceKurus} />
      <Tag label={t('favourites.waiting')} accent="accentMustard" />
    </SavedItemCard>
  );
}

/** Says why an alert would not reach the user, if anything prevents it. */
function DeliveryNotice() {
  const { t } = useTranslation();
  const { mutate: updatePreferences } = useUpdateNotificationPreferencesMutation();
  if (useNotificationPreferences()?.products !== false) return <PushPermissionNotice style={styles.notice} />;
  return (
    <Notice
      tone="warning"
      title={t('favourites.topicOffTitle')}
      message={t('favourites.topicOffBody')}
      action={{ label: t('favourites.enableTopic'), onPress: () => updatePreferences({ products: true }) }}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.md },
});
