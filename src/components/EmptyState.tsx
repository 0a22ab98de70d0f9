import { Image } from 'expo-image';
import { createContext, use, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { ILLUSTRATIONS, type IllustrationName } from '../constants/illustrations';
import { radii, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Entrance } from './Entrance';
import { useRefreshControl } from './useRefreshControl';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

const SHORT_SCREEN_HEIGHT = 700;

/** Gives the EmptyState of a list the list's pull to refresh. */
export const EmptyStateRefreshContext = createContext<(() => Promise<unknown>) | undefined>(undefined);

/** Fills the rest of the screen. */
export function EmptyState({ illustration, title, message, children }: EmptyStateProps) {
  const imageWidth = useWindowDimensions().height < SHORT_SCREEN_HEIGHT ? 168 : 252;
  const refreshControl = useRefreshControl(use(EmptyStateRefreshContext));

  return (
    <ScrollView
      contentContainerStyle={styles.scrollContent}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
    >
      <Entrance style={styles.content}>
        <Image
          source={ILLUSTRATIONS[illustration]}
          accessibilityLabel=""
          style={[styles.image, { width: imageWidth }]}
        />
        <AppText role="heading" variant="title1" align="center">
          {title}
        </AppText>
        {message ? (
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        ) : null}
        {children && <View style={styles.actions}>{children}</View>}
      </Entrance>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1, justifyContent: 'center', padding: spacing.xl, paddingBottom: 56 },
  content: { alignItems: 'center', gap: spacing.sm },
  image: { aspectRatio: 252 / 232, marginBottom: spacing.screen, borderRadius: radii.hero },
  actions: { minWidth: 212, gap: spacing.sm, marginTop: spacing.md },
});
