import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { useAdapters } from '@/hooks/common/useAdapters';
import { useIntl } from '@/hooks/common/useIntl';
import type { QrScannerViewProps } from '@/platform/qrScanner';
import { palettes, radii } from '@/theme';

export function JoinCodeScanner(props: QrScannerViewProps) {
  const { formatMessage } = useIntl();
  const { QrScannerView } = useAdapters();
  return (
    <>
      <View style={styles.viewfinder}>
        <QrScannerView {...props} />
        <View style={styles.frame} />
      </View>
      <Text color="mutedText" align="center">
        {formatMessage({
          id: 'classes.join.scanHint',
          defaultMessage: 'Point the camera at your teacher’s QR code.',
        })}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    height: 300,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.xl,
    backgroundColor: palettes.dark.surface,
  },
  frame: {
    position: 'absolute',
    height: '76%',
    aspectRatio: 1,
    borderWidth: 3,
    borderRadius: radii.xl,
    borderColor: palettes.dark.text,
    pointerEvents: 'none',
  },
});
