import { onlineManager } from '@tanstack/react-query';
import { Image, type ImageProps } from 'expo-image';
import { useEffect, useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors } from '../constants/theme';
import { useServices } from '../services/ServicesContext';
import { Icon } from './Icon';

export interface ImageReference {
  url: string;
  placeholder?: string | null;
}

interface RemoteImageProps {
  /** Without an image, the logo is shown. */
  image: ImageReference | null | undefined;
  /** `small` up to 85 pt, `medium` up to 190 pt, `large` beyond. */
  size: 'small' | 'medium' | 'large';
  /** Omit it when the surrounding control already has a label. */
  label?: string;
  contentFit?: ImageProps['contentFit'];
  /** Its size and corner radius. */
  style?: StyleProp<ViewStyle>;
}

/** An image of the API, which fades in over its placeholder. */
export function RemoteImage({ image, size, label = '', contentFit = 'cover', style }: RemoteImageProps) {
  const { apiUrl } = useServices();
  const [failedUrl, setFailedUrl] = useState<string>();
  const hasFailed = failedUrl !== undefined && failedUrl === image?.url;
  const isMissing = !image || (hasFailed && !image.placeholder);

  // expo-image does not retry, so a failed source is removed and then set again once the connection returns.
  useEffect(() => {
    if (hasFailed) return onlineManager.subscribe((isOnline) => isOnline && setFailedUrl(undefined));
  }, [hasFailed]);

  return (
    <View style={[styles.frame, style]}>
      {isMissing ? (
        <Icon name="logo" size={size === 'small' ? 24 : 44} color="track" />
      ) : (
        <Image
          source={hasFailed ? null : `${apiUrl}${image.url}?size=${size}`}
          placeholder={image.placeholder ? { thumbhash: image.placeholder } : undefined}
          placeholderContentFit={contentFit}
          contentFit={contentFit}
          recyclingKey={image.url}
          cachePolicy="memory-disk"
          transition={180}
          draggable={false}
          accessible={label !== ''}
          accessibilityLabel={label}
          onError={() => setFailedUrl(image.url)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', alignItems: 'center', justifyContent: 'center', backgroundColor: colors.skeleton },
});
