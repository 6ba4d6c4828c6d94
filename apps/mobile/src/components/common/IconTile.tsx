import { StyleSheet, View } from 'react-native';

import { radii, useTheme, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type IconTileProps = { tone: Tone; size?: number } & ({ icon: IconName } | { initials: string });

function getInitialsVariant(size: number) {
  if (size < 44) return 'captionStrong';
  return size < 64 ? 'bodyStrong' : 'title';
}

/** The tinted square that leads a row. */
export function IconTile({ tone, size = 44, ...content }: IconTileProps) {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.tile, { width: size, height: size, backgroundColor: colors[`${tone}Tint`] }]}
    >
      {'icon' in content ? (
        <Icon name={content.icon} size={size / 2} color={tone} />
      ) : (
        <Text variant={getInitialsVariant(size)} color={tone} allowFontScaling={false}>
          {content.initials}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.lg },
});
