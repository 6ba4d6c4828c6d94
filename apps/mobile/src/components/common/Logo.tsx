import { Image } from 'expo-image';

import icon from '../../../assets/icon.png';

const CORNER_RATIO = 0.26;

export function Logo({ size }: { size: number }) {
  return (
    <Image
      source={icon}
      accessibilityLabel="Deskleaf"
      style={{ width: size, height: size, borderRadius: size * CORNER_RATIO }}
    />
  );
}
