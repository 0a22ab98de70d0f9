import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { HeaderPill } from '../../components/HeaderPill';
import { IconButton } from '../../components/IconButton';

// On a narrower screen, the label would truncate the header's title.
const MIN_LABELLED_SCREEN_WIDTH = 375;

export function BuilderButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const hasLabel = width / fontScale >= MIN_LABELLED_SCREEN_WIDTH;
  const label = t('catalog.buildBoard');
  const openBuilder = () => navigation.navigate('Builder');

  return hasLabel ? (
    <HeaderPill icon="construct" iconColor="accentCoral" label={label} onPress={openBuilder} />
  ) : (
    <IconButton icon="construct" color="accentCoral" label={label} onPress={openBuilder} />
  );
}
