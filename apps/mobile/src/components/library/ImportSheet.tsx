import { defineMessage, defineMessages } from '@formatjs/intl';
import { useEffect } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { ErrorBanner } from '@/components/common/ErrorBanner';
import { Icon } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { KeepAwake } from '@/components/common/KeepAwake';
import { PermissionBanner } from '@/components/common/PermissionBanner';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { useIntl } from '@/hooks/common/useIntl';
import { getIntl } from '@/i18n/intl';
import type { ImportKind } from '@/platform/filePicker';
import { isPermissionError } from '@/platform/permissions';
import { confirmAction, resolveConfirmation } from '@/stores/common/overlayStore';
import { createStyles, radii, spacing, useTheme } from '@/theme';
import { getUserMessage } from '@/utils/common/userError';

import type { FileStatus, ImportBatch } from './useImportBatch';

const KINDS = {
  handout: {
    title: defineMessage({ id: 'library.import.handouts', defaultMessage: 'Import handouts' }),
    icon: 'document-text',
    tone: 'primary',
  },
  audio: {
    title: defineMessage({ id: 'library.import.audio', defaultMessage: 'Import audio' }),
    icon: 'musical-notes',
    tone: 'listen',
  },
  video: {
    title: defineMessage({ id: 'library.import.videos', defaultMessage: 'Import videos' }),
    icon: 'videocam',
    tone: 'watch',
  },
} as const;

const PHASE_LABELS = defineMessages({
  waiting: { id: 'library.import.waiting', defaultMessage: 'Waiting' },
  copying: { id: 'library.import.copying', defaultMessage: 'Importing…' },
  imported: { id: 'library.import.imported', defaultMessage: 'Imported' },
});

function confirmStop(): Promise<boolean> {
  const { formatMessage } = getIntl();
  return confirmAction({
    title: formatMessage({ id: 'library.import.stopTitle', defaultMessage: 'Stop importing?' }),
    message: formatMessage({
      id: 'library.import.stopMessage',
      defaultMessage: 'Files that are already imported stay in your library.',
    }),
    confirmLabel: formatMessage({ id: 'library.import.stop', defaultMessage: 'Stop' }),
    cancelLabel: formatMessage({ id: 'library.import.continue', defaultMessage: 'Keep importing' }),
  });
}

function describeStatus(status: FileStatus): string {
  const { formatMessage } = getIntl();
  if (status.phase === 'compressing') {
    return formatMessage(
      { id: 'library.import.compressing', defaultMessage: 'Compressing… {percent, number}%' },
      { percent: Math.round(status.fraction * 100) },
    );
  }
  if (status.phase !== 'rejected') return formatMessage(PHASE_LABELS[status.phase]);
  return isPermissionError(status.error)
    ? formatMessage({ id: 'library.import.accessDenied', defaultMessage: 'Access was denied' })
    : getUserMessage(status.error);
}

function FileRow({ kind, name, status }: { kind: ImportKind; name: string; status: FileStatus }) {
  const { formatMessage } = useIntl();
  const styles = useStyles();
  const { colors } = useTheme();
  const isRejected = status.phase === 'rejected';
  return (
    <View style={styles.row}>
      <IconTile
        icon={isRejected ? 'alert-circle' : KINDS[kind].icon}
        tone={isRejected ? 'error' : KINDS[kind].tone}
      />
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {name}
        </Text>
        <Text
          role={isRejected ? 'alert' : undefined}
          variant="detail"
          color={isRejected ? 'error' : 'mutedText'}
        >
          {describeStatus(status)}
        </Text>
        {status.phase === 'compressing' && (
          <ProgressBar
            label={formatMessage(
              { id: 'library.import.compressingFile', defaultMessage: 'Compressing {name}' },
              { name },
            )}
            fraction={status.fraction}
            tone="watch"
            style={styles.bar}
          />
        )}
      </View>
      {status.phase === 'copying' && <ActivityIndicator aria-hidden color={colors.primary} />}
      {status.phase === 'imported' && <Icon name="checkmark-circle" color="success" />}
    </View>
  );
}

/** Shows each picked file's progress, and the reason for each rejection. */
export function ImportSheet({ batch, onClose }: { batch: ImportBatch; onClose: () => void }) {
  const { formatMessage } = useIntl();
  const styles = useStyles();
  const statuses = batch.files.map(({ status }) => status);
  const rejections = statuses.filter((status) => status.phase === 'rejected');
  const importedCount = statuses.filter(({ phase }) => phase === 'imported').length;
  const isRunning = importedCount + rejections.length < statuses.length;
  const isAccessDenied = [batch, ...rejections].some(({ error }) => isPermissionError(error));
  const summary = formatMessage(
    {
      id: 'library.import.summary',
      defaultMessage:
        '{importedCount, number} of {fileCount, plural, one {# file} other {# files}} imported',
    },
    { importedCount, fileCount: statuses.length },
  );

  // "Stop importing?" closes when the import ends.
  useEffect(() => (isRunning ? () => resolveConfirmation(false) : undefined), [isRunning]);

  async function requestClose() {
    if (!isRunning || (await confirmStop())) onClose();
  }

  return (
    <Sheet
      title={formatMessage(KINDS[batch.kind].title)}
      subtitle={statuses.length > 1 ? summary : undefined}
      footer={
        <Button
          label={
            isRunning
              ? formatMessage({ id: 'common.cancel', defaultMessage: 'Cancel' })
              : formatMessage({ id: 'common.done', defaultMessage: 'Done' })
          }
          variant={isRunning ? 'neutral' : 'primary'}
          onPress={onClose}
        />
      }
      onClose={() => void requestClose()}
    >
      {isAccessDenied ? (
        <PermissionBanner
          message={formatMessage({
            id: 'library.import.permission',
            defaultMessage:
              'Deskleaf needs access to the files that you choose, to copy them into your library.',
          })}
        />
      ) : (
        <ErrorBanner error={batch.error} />
      )}
      {statuses.length > 0 && (
        <View style={styles.list}>
          {batch.files.map(({ file, status }, index) => (
            <FileRow key={index} kind={batch.kind} name={file.name} status={status} />
          ))}
        </View>
      )}
      {isRunning && <KeepAwake />}
    </Sheet>
  );
}

const useStyles = createStyles((colors) => ({
  list: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    padding: spacing.gap,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1 },
  bar: { marginTop: 6 },
}));
