import createQrCode from 'qrcode-generator';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useIntl } from '@/hooks/common/useIntl';
import { palettes, radii } from '@/theme';

// The QR standard requires a margin of four modules.
const QUIET_ZONE = 4;
const AUTOMATIC_VERSION = 0;
// Scanners expect dark modules on a light background, in the dark theme too.
const { background, text: foreground } = palettes.light;

function createQrPath(text: string): { path: string; sideLength: number } {
  const qrCode = createQrCode(AUTOMATIC_VERSION, 'H');
  qrCode.addData(text);
  qrCode.make();
  const indexes = Array.from({ length: qrCode.getModuleCount() }, (_, index) => index);
  const squares = indexes.flatMap((row) =>
    indexes
      .filter((column) => qrCode.isDark(row, column))
      .map((column) => `M${column + QUIET_ZONE} ${row + QUIET_ZONE}h1v1h-1z`),
  );
  return { path: squares.join(''), sideLength: indexes.length + 2 * QUIET_ZONE };
}

export function QrCode({ text, size }: { text: string; size: number }) {
  const { formatMessage } = useIntl();
  const { path, sideLength } = useMemo(() => createQrPath(text), [text]);
  return (
    <View
      accessible
      role="img"
      aria-label={formatMessage({ id: 'classes.joinCode.qrCode', defaultMessage: 'QR code' })}
      style={styles.background}
    >
      <Svg width={size} height={size} viewBox={`0 0 ${sideLength} ${sideLength}`}>
        <Path d={path} fill={foreground} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  background: { borderRadius: radii.xl, backgroundColor: background },
});
