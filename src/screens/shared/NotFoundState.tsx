import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';

export function NotFoundState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState illustration="emptySearch" title={t('common.notFoundTitle')} message={t('errors.not_found')}>
      <Button
        label={t('common.goHome')}
        icon="home-outline"
        onPress={() => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true })}
      />
    </EmptyState>
  );
}
