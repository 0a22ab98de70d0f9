import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import appIcon from '../../../assets/brand/app-icon-small.png';
import { AppText } from '../../components/AppText';
import { radii, spacing } from '../../constants/theme';

// Below this height, the icon would push the step's button under the keyboard.
const MIN_HEIGHT_WITH_ICON = 700;

export function StepHeading({ title, children }: { title: string; children: ReactNode }) {
  const hasIcon = useWindowDimensions().height >= MIN_HEIGHT_WITH_ICON;
  return (
    <View style={styles.heading}>
      {hasIcon && <Image source={appIcon} accessibilityLabel="" style={styles.icon} />}
      <AppText role="heading" variant="title1">
        {title}
      </AppText>
      <AppText color="textSecondary">{children}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm, marginBottom: spacing.sm },
  icon: { width: 56, height: 56, borderRadius: radii.thumbnail, marginTop: spacing.sm, marginBottom: spacing.md },
});
