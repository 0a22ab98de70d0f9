import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../constants/theme';
import { AppText } from './AppText';

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map((word) => [...word][0])
    .join('')
    .toLocaleUpperCase('tr');
}

export function Avatar({ name, size = 40 }: { name: string; size?: number }) {
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      <AppText variant={size > 48 ? 'title2' : 'label'} color="onAccent" maxFontSizeMultiplier={1}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.accentViolet,
  },
});
