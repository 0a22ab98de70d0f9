import { FlatList, StyleSheet, useWindowDimensions, type StyleProp, type ViewStyle } from 'react-native';
import type { VideoSummary } from '../../api/videos';
import { spacing } from '../../constants/theme';
import { useStackNavigation } from '../../lib/navigation';
import { CompactVideoCard } from './CompactVideoCard';

const CARD_WIDTH = 240;

interface VideoRailProps {
  videos: VideoSummary[];
  onEndReached?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Videos that scroll off the right edge. It brings its own screen padding, so place it outside padded content. */
export function VideoRail({ videos, onEndReached, style }: VideoRailProps) {
  const navigation = useStackNavigation();
  const window = useWindowDimensions();
  const fullWidth = window.width - 2 * spacing.screen;
  const width = videos.length === 1 ? fullWidth : Math.min(CARD_WIDTH * Math.max(window.fontScale, 1), fullWidth);

  return (
    <FlatList
      horizontal
      data={videos}
      keyExtractor={(video) => video.id}
      renderItem={({ item }) => (
        <CompactVideoCard
          video={item}
          style={{ width }}
          onPress={() => navigation.push('VideoPlayer', { videoId: item.id })}
        />
      )}
      onEndReached={onEndReached}
      showsHorizontalScrollIndicator={false}
      style={[styles.list, style]}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  content: { gap: 10, paddingHorizontal: spacing.screen },
});
