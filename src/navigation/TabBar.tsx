import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCurrentUser } from '../api/session';
import { AnimatedPressable } from '../components/AnimatedPressable';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { colors, spacing } from '../constants/theme';
import { triggerHaptic } from '../lib/haptics';
import type { TabParamList } from './routes';

const TAB_ICONS = {
  Home: 'home',
  Catalog: 'storefront',
  Spots: 'map',
  Videos: 'play-circle',
  Profile: 'person',
  Staff: 'shield-checkmark',
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const isStaff = useCurrentUser()?.isStaff;
  const visibleRoutes = state.routes.filter((route) => route.name !== 'Staff' || isStaff);

  function selectTab(route: { key: string; name: string }) {
    triggerHaptic('selection');
    // useScrollToTop listens for this event.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name, undefined, { merge: true });
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.xs) }]}>
      {visibleRoutes.map((route) => {
        const name = route.name as keyof TabParamList;
        const isActive = route === state.routes[state.index];
        const color = isActive ? 'primary' : 'textMuted';
        const label = t(`common.tabs.${name}`);
        return (
          <AnimatedPressable
            key={route.key}
            role="tab"
            aria-label={label}
            aria-selected={isActive}
            style={styles.tab}
            onPress={() => selectTab(route)}
          >
            <Icon name={isActive ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`} size={24} color={color} />
            <AppText variant="tabLabel" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
              {label}
            </AppText>
          </AnimatedPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.barBackground,
  },
  tab: { flex: 1, height: 49, paddingTop: spacing.xs, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
