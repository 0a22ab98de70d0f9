import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { showToast } from '../../../stores/overlays';
import { SpotDraftForm } from './SpotDraftForm';

export function StaffAddSpotScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function handlePublished() {
    navigation.goBack();
    showToast(t('spots.form.published'));
  }

  return (
    <Screen>
      <Header title={t('spots.addSpot')} />
      <SpotDraftForm asStaff onSent={handlePublished} />
    </Screen>
  );
}
