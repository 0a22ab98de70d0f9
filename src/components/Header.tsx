import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useTopInset } from './Screen';

interface HeaderProps {
  title?: string;
  /** Floats over the hero image of a full-bleed Screen; render it after the scrolling content. */
  isOverlay?: boolean;
  onBack?: () => void;
  /** The actions on the right. */
  children?: ReactNode;
}

/** The header of a stack screen, with a back button. */
export function Header({ title, isOverlay, onBack, children }: HeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const topInset = useTopInset();

  return (
    <View style={[styles.header, isOverlay && [styles.overlay, { top: topInset }]]}>
      <IconButton
        icon="chevron-back"
        label={t('common.back')}
        variant={isOverlay ? 'overlay' : 'surface'}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <View style={styles.title}>
        {title ? (
          <AppText role="heading" variant="title2" numberOfLines={1} adjustsFontSizeToFit style={styles.stackTitle}>
            {title}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

/** The header of a tab: a large title, or an element such as the wordmark, and the actions. */
export function TabHeader({ title, children }: { title: ReactNode; children?: ReactNode }) {
  return (
    <View style={styles.header}>
      <View style={styles.title}>
        {typeof title === 'string' ? (
          <AppText role="heading" variant="title1" numberOfLines={1} adjustsFontSizeToFit>
            {title}
          </AppText>
        ) : (
          title
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
  },
  overlay: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  title: { flex: 1, pointerEvents: 'none' },
  stackTitle: { marginLeft: spacing.xs },
});
