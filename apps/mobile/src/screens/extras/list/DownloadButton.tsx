import { StyleSheet } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';

import { IconButton } from '@/components/common/IconButton';
import { Touchable } from '@/components/common/Touchable';
import { useAccount } from '@/hooks/common/useAccount';
import { showErrorToast } from '@/hooks/common/useAction';
import { useIntl } from '@/hooks/common/useIntl';
import { useExtraDownload } from '@/screens/extras/useExtraDownload';
import type { BookExtra } from '@/services/extras/extraFiles';
import { confirmAction } from '@/stores/common/overlayStore';
import { useTheme } from '@/theme';
import { formatBytes } from '@/utils/common/format';

const RING = { cx: 12, cy: 12, r: 10, strokeWidth: 2.5, fill: 'none' };
const RING_LENGTH = 2 * Math.PI * RING.r;

/** Downloads an extra, cancels its download, or removes it from the device. */
export function DownloadButton({ extra }: { extra: BookExtra }) {
  const { formatMessage } = useIntl();
  const { extraDownloads, playback } = useAccount();
  const download = useExtraDownload(extra.id);

  async function removeDownload(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: formatMessage({
        id: 'library.download.removeTitle',
        defaultMessage: 'Remove this download?',
      }),
      message: formatMessage(
        {
          id: 'extras.download.removeMessage',
          defaultMessage: 'This frees {size}. “{title}” will need a connection again.',
        },
        { size: formatBytes(extra.sizeBytes), title: extra.title },
      ),
      confirmLabel: formatMessage({ id: 'common.remove', defaultMessage: 'Remove' }),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    playback.stop(extra.id);
    await extraDownloads.remove(extra);
  }

  if (download?.status === 'downloading') {
    return (
      <Touchable
        aria-label={formatMessage(
          { id: 'extras.download.cancel', defaultMessage: 'Cancel download of {title}' },
          { title: extra.title },
        )}
        style={styles.centered}
        onPress={() => extraDownloads.cancel(extra)}
      >
        <ProgressRing fraction={download.receivedBytes / extra.sizeBytes} />
      </Touchable>
    );
  }
  return download?.status === 'downloaded' ? (
    <IconButton
      icon="checkmark-circle"
      color="success"
      label={formatMessage(
        { id: 'extras.download.remove', defaultMessage: 'Remove download of {title}' },
        { title: extra.title },
      )}
      onPress={() => void removeDownload().catch(showErrorToast)}
    />
  ) : (
    <IconButton
      icon="cloud-download-outline"
      color="primary"
      label={formatMessage(
        { id: 'extras.download.start', defaultMessage: 'Download {title}' },
        { title: extra.title },
      )}
      onPress={() => void extraDownloads.download(extra).catch(showErrorToast)}
    />
  );
}

function ProgressRing({ fraction }: { fraction: number }) {
  const { colors } = useTheme();
  return (
    <Svg width={24} height={24} viewBox="0 0 24 24" style={styles.ring}>
      <Circle {...RING} stroke={colors.border} />
      <Circle
        {...RING}
        stroke={colors.primary}
        strokeLinecap="round"
        strokeDasharray={[RING_LENGTH * fraction, RING_LENGTH]}
      />
      <Rect x={8.5} y={8.5} width={7} height={7} rx={1.5} fill={colors.primary} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  ring: { transform: [{ rotate: '-90deg' }] },
});
