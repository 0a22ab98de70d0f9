import { useTranslation } from 'react-i18next';
import { useCurrentUserQuery } from '../../api/session';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { QueryFallback } from '../shared/QueryFallback';
import { EditProfileForm } from './EditProfileForm';

export function EditProfileScreen() {
  const { t } = useTranslation();
  const query = useCurrentUserQuery();
  return (
    <Screen>
      <Header title={t('profile.editTitle')} />
      {query.data ? <EditProfileForm user={query.data} /> : <QueryFallback query={query} />}
    </Screen>
  );
}
