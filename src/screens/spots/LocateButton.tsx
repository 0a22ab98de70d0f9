import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Spinner } from '../../components/Spinner';
import { colors, FLOATING_SHADOW, MIN_TOUCH_SIZE, radii } from '../../constants/theme';
import type { Position } from '../../lib/geography';
import { showErrorToast } from '../../stores/overlays';
import type { UserLocation } from './useUserPosition';

export function LocateButton({
  location,
  onLocate,
}: {
  location: UserLocation;
  onLocate: (position: Position) => void;
}) {
  const { t } = useTranslation();

  async function locateUser() {
    const { position, isDenied } = await location.locateUser();
    if (position) onLocate(position);
    else showErrorToast(t(isDenied ? 'spots.location.deniedTitle' : 'spots.location.notFoundTitle'));
  }

  if (location.isLocating) return <Spinner color="textPrimary" style={styles.button} />;
  return (
    <IconButton
      icon="locate-outline"
      label={t('spots.map.locate')}
      onPress={() => void locateUser()}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.background,
    boxShadow: FLOATING_SHADOW,
  },
});
