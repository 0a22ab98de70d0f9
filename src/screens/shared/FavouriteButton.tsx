import { useTranslation } from 'react-i18next';
import { useIsFavourite, useSetFavouriteMutation } from '../../api/favourites';
import { IconButton } from '../../components/IconButton';
import { triggerHaptic } from '../../lib/haptics';
import { useRequireSignIn } from './useRequireSignIn';

interface FavouriteButtonProps {
  kind: 'product' | 'spot';
  id: string;
  variant?: 'surface' | 'raised' | 'overlay' | 'plain';
}

export function FavouriteButton({ kind, id, variant }: FavouriteButtonProps) {
  const { t } = useTranslation();
  const requireSignIn = useRequireSignIn();
  const list = kind === 'product' ? 'productIds' : 'spotIds';
  const isSaved = useIsFavourite(list, id);
  const { mutate: setFavourite } = useSetFavouriteMutation();

  function toggleFavourite() {
    triggerHaptic('selection');
    setFavourite({ list, id, isSaved: !isSaved });
  }

  return (
    <IconButton
      icon={isSaved ? 'heart' : 'heart-outline'}
      color={isSaved ? 'accentPink' : 'textPrimary'}
      label={t(isSaved ? 'favourites.remove' : 'favourites.add')}
      variant={variant}
      onPress={() => requireSignIn(toggleFavourite)}
    />
  );
}
