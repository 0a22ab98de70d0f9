import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../constants/theme';
import { isLightImage } from '../lib/thumbHash';
import { AppText } from './AppText';
import { RemoteImage, type ImageReference } from './RemoteImage';

export const BANNER_ASPECT_RATIO = 350 / 168;
const MAX_FONT_SCALE = 1.1;
const MAX_SHORT_TITLE_LENGTH = 18;
const MAX_SHORT_SUBTITLE_LENGTH = 28;

interface BannerCardProps {
  image: ImageReference | null;
  /** Turkish, or already in upper case. */
  eyebrow: string;
  title: string;
  subtitle: string;
  /** Sits at the bottom left. */
  children?: ReactNode;
}

/** A campaign. The texts cover the left half, on a scrim that keeps them legible over any photo. */
export function BannerCard({ image, eyebrow, title, subtitle, children }: BannerCardProps) {
  return (
    <View style={styles.card}>
      <RemoteImage image={image} size="large" style={StyleSheet.absoluteFill} />
      <LinearGradient
        colors={[colors.overlay, colors.backgroundClear]}
        start={{ x: 0, y: 0.5 }}
        end={{ x: 0.72, y: 0.5 }}
        style={[StyleSheet.absoluteFill, !isLightImage(image?.placeholder) && styles.faintScrim]}
      />
      <View style={styles.texts}>
        {eyebrow ? (
          <AppText variant="overline" color="accentMustard" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {eyebrow.toLocaleUpperCase('tr')}
          </AppText>
        ) : null}
        <AppText
          variant={title.length > MAX_SHORT_TITLE_LENGTH ? 'title3' : 'title1'}
          numberOfLines={2}
          maxFontSizeMultiplier={1}
          style={styles.title}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            numberOfLines={subtitle.length > MAX_SHORT_SUBTITLE_LENGTH ? 2 : 1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.subtitle}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <View style={styles.footer}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    aspectRatio: BANNER_ASPECT_RATIO,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.hero,
  },
  faintScrim: { opacity: 0.4 },
  texts: { width: '66%', gap: spacing.xs, paddingLeft: spacing.screen, paddingBottom: spacing.screen },
  title: { maxWidth: '76%' },
  subtitle: { fontSize: 13, lineHeight: 18 },
  footer: { position: 'absolute', left: spacing.screen, bottom: spacing.lg },
});
