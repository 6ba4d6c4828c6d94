import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { Text } from '@/components/common/Text';
import { useIntl } from '@/hooks/common/useIntl';
import { useTrackErrorMessage, useTrackPlayback } from '@/hooks/media/usePlayback';
import { EXTRA_FORMATS, formatExtraLength, getExtraFormat } from '@/screens/extras/extraFormats';
import type { BookExtra } from '@/services/extras/extraFiles';
import { spacing } from '@/theme';
import { formatBytes } from '@/utils/common/format';

import { DownloadButton } from './DownloadButton';

interface ExtraRowProps {
  extra: BookExtra;
  onOpen: (extra: BookExtra) => void;
}

export function ExtraRow({ extra, onOpen }: ExtraRowProps) {
  const { formatMessage } = useIntl();
  const isPlaying = useTrackPlayback(extra.id, (state) => state.isPlaying);
  const errorMessage = useTrackErrorMessage(extra.id);
  const { label, icon, tone } = EXTRA_FORMATS[getExtraFormat(extra)];
  const details = [
    formatMessage(label),
    formatExtraLength(extra),
    isPlaying
      ? formatMessage({ id: 'extras.list.playing', defaultMessage: 'Playing' })
      : formatBytes(extra.sizeBytes),
  ];
  return (
    <View style={styles.row}>
      <ListRow
        title={extra.title}
        subtitle={details.filter(Boolean).join(' · ')}
        leading={<IconTile icon={isPlaying ? 'pause' : icon} tone={tone} />}
        trailingAction={<DownloadButton extra={extra} />}
        onPress={() => onOpen(extra)}
      />
      {errorMessage && (
        <Text role="alert" variant="detail" color="error">
          {errorMessage}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs },
});
