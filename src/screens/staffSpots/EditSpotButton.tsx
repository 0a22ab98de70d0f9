import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';

export function EditSpotButton({ spot: { id, name } }: { spot: { id: string; name: string } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="create-outline"
      label={t('spots.mine.editNamed', { name })}
      variant="raised"
      onPress={() => navigation.navigate('EditSpot', { spotId: id })}
    />
  );
}
