import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useIsFavourite, useSetFavouriteMutation } from '../../api/favourites';
import { useUpdateNotificationPreferencesMutation } from '../../api/notifications';
import { queryClient } from '../../api/queryClient';
import { CURRENT_USER_KEY, type User } from '../../api/session';
import { Button } from '../../components/Button';
import { confirmAction, showToast } from '../../stores/overlays';
import { usePushPermission } from './usePushPermission';
import { useRequireSignIn } from './useRequireSignIn';

interface RestockAlertButtonProps {
  /** A sold-out variant. */
  variantId: string;
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function RestockAlertButton({ variantId, ...buttonProps }: RestockAlertButtonProps) {
  const { t } = useTranslation();
  const requireSignIn = useRequireSignIn();
  const { permission, requestPermission } = usePushPermission();
  const isSet = useIsFavourite('restockVariantIds', variantId);
  const { mutate: setFavourite } = useSetFavouriteMutation();
  const preferencesUpdate = useUpdateNotificationPreferencesMutation();

  function saveAlert(isSaved: boolean) {
    function onSuccess() {
      showToast(t(isSaved ? 'favourites.alertSaved' : 'favourites.alertCancelled'));
      if (isSaved && permission === 'undetermined') void requestPermission();
    }
    setFavourite({ list: 'restockVariantIds', id: variantId, isSaved }, { onSuccess });
  }

  // The alert is sent under the `products` topic, which needs the user's consent.
  async function requestAlert() {
    // Read at call time: after Sign In, this runs in a closure from the guest's render.
    if (queryClient.getQueryData<User>(CURRENT_USER_KEY)?.notifPrefs.products) return saveAlert(true);
    const isConfirmed = await confirmAction({
      title: t('favourites.enableTopicTitle'),
      message: t('favourites.enableTopicBody'),
      confirmLabel: t('favourites.enableTopic'),
    });
    if (isConfirmed) preferencesUpdate.mutate({ products: true }, { onSuccess: () => saveAlert(true) });
  }

  return (
    <Button
      {...buttonProps}
      label={t(isSet ? 'favourites.cancelAlert' : 'favourites.requestAlert')}
      icon={isSet ? 'notifications-off-outline' : 'notifications-outline'}
      variant="secondary"
      isLoading={preferencesUpdate.isPending}
      onPress={() => (isSet ? saveAlert(false) : requireSignIn(() => void requestAlert()))}
    />
  );
}
