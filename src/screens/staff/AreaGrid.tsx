import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AnimatedPressable } from '../../components/AnimatedPressable';
import { AppText } from '../../components/AppText';
import { cardStyle } from '../../components/Card';
import { IconCircle } from '../../components/IconCircle';
import { spacing } from '../../constants/theme';

const AREAS = [
  { screen: 'StaffOrders', icon: 'cube', accent: 'accentViolet' },
  { screen: 'StaffProducts', icon: 'deck', accent: 'accentCoral' },
  { screen: 'StaffSpots', icon: 'location', accent: 'accentLime' },
  { screen: 'StaffVideos', icon: 'play', accent: 'accentBlue' },
  { screen: 'StaffCampaigns', icon: 'megaphone', accent: 'accentPink' },
  { screen: 'StaffBanners', icon: 'images', accent: 'accentMustard' },
  { screen: 'StaffExport', icon: 'document-text', accent: 'accentBlue' },
  { screen: 'StaffSettings', icon: 'settings-sharp', accent: 'textSecondary' },
] as const;

export function AreaGrid() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={[cardStyle, styles.grid]}>
      {AREAS.map(({ screen, icon, accent }) => (
        <AnimatedPressable key={screen} onPress={() => navigation.navigate(screen)} style={styles.area}>
          <IconCircle icon={icon} accent={accent} isFilled />
          <AppText variant="tabLabel" numberOfLines={1} adjustsFontSizeToFit>
            {t(`staff.areas.${screen}`)}
          </AppText>
        </AnimatedPressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: spacing.sm, paddingHorizontal: spacing.xs },
  area: { width: '25%', alignItems: 'center', gap: 6, paddingVertical: spacing.sm },
});
