import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { useCartItemCount } from '../../stores/cart';
import { dismissToast } from '../../stores/overlays';

export function CartButton({ variant }: { variant?: 'overlay' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const itemCount = useCartItemCount();

  function openCart() {
    // The toast of an added product offers to open Cart.
    dismissToast();
    navigation.navigate('Cart');
  }

  return (
    <IconButton
      icon="bag-handle-outline"
      label={t('cart.openCart', { count: itemCount })}
      variant={variant}
      badgeCount={itemCount}
      onPress={openCart}
    />
  );
}
