import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import wordmark from '../../../assets/brand/wordmark.png';
import { useHomeQuery } from '../../api/home';
import { useCurrentUser } from '../../api/session';
import { AnimatedPressable } from '../../components/AnimatedPressable';
import { AppText } from '../../components/AppText';
import { TabHeader } from '../../components/Header';
import { HeaderPill } from '../../components/HeaderPill';
import { Icon } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { searchPillStyle } from '../../components/SearchField';
import { spacing } from '../../constants/theme';
import { formatInteger } from '../../lib/money';
import { HeaderActions } from '../shared/HeaderActions';
import { OfflineBanner } from '../shared/OfflineBanner';
import { QueryFallback } from '../shared/QueryFallback';
import { useOpenCatalog } from '../shared/useOpenCatalog';
import { HomeFeed } from './HomeFeed';
import { HomeSkeleton } from './HomeSkeleton';

export function HomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openCatalog = useOpenCatalog();
  const user = useCurrentUser();
  const homeQuery = useHomeQuery();

  return (
    <Screen>
      <TabHeader
        title={
          <Image source={wordmark} accessible accessibilityLabel="Rampa" contentFit="contain" style={styles.wordmark} />
        }
      >
        {user && (
          <HeaderPill
            icon="sparkles"
            iconColor="accentMustard"
            label={formatInteger(user.pointsBalance)}
            accessibilityLabel={t('home.points', { count: user.pointsBalance })}
            onPress={() => navigation.navigate('Points')}
          />
        )}
        <HeaderActions />
      </TabHeader>
      <AnimatedPressable onPress={() => openCatalog({ focus: 'search' })} style={[searchPillStyle, styles.search]}>
        <Icon name="search-outline" size={18} color="textMuted" />
        <AppText color="textMuted" numberOfLines={1} style={styles.searchText}>
          {t('home.search')}
        </AppText>
      </AnimatedPressable>
      {homeQuery.data ? (
        <>
          <OfflineBanner />
          <HomeFeed home={homeQuery.data} onRefresh={homeQuery.refetch} />
        </>
      ) : (
        <QueryFallback query={homeQuery} skeleton={<HomeSkeleton />} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  wordmark: { width: 118, maxWidth: '100%', height: 28 },
  search: { marginHorizontal: spacing.screen, marginVertical: spacing.xs },
  searchText: { flex: 1, fontSize: 15 },
});
