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
import type { ImportKind } from '@/platform/filePicker';
import { isPermissionError } from '@/platform/permissions';
import { confirmAction, resolveConfirmation } from '@/stores/common/overlayStore';
import { createStyles, radii, spacing, useTheme } from '@/theme';
import { formatCount } from '@/utils/common/format';
import { getUserMessage } from '@/utils/common/userError';

import type { FileStatus, ImportBatch } from './useImportBatch';

const KINDS = {
  handout: { title: 'Import handouts', icon: 'document-text', tone: 'primary' },
  audio: { title: 'Import audio', icon: 'musical-notes', tone: 'listen' },
  video: { title: 'Import videos', icon: 'videocam', tone: 'watch' },
} as const;

const PHASE_LABELS = { waiting: 'Waiting', copying: 'Importing…', imported: 'Imported' };

const PERMISSION_MESSAGE =
  'Deskleaf needs access to the files that you choose, to copy them into your library.';

const STOP_CONFIRMATION = {
  title: 'Stop importing?',
  message: 'Files that are already imported stay in your library.',
  confirmLabel: 'Stop',
  cancelLabel: 'Keep importing',
};

function describeStatus(status: FileStatus): string {
  if (status.phase === 'compressing') return `Compressing… ${Math.round(status.fraction * 100)}%`;
  if (status.phase !== 'refused') return PHASE_LABELS[status.phase];
  return isPermissionError(status.error) ? 'Access was denied' : getUserMessage(status.error);
}

function FileRow({ kind, name, status }: { kind: ImportKind; name: string; status: FileStatus }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isRefused = status.phase === 'refused';
  return (
    <View style={styles.row}>
      <IconTile
        icon={isRefused ? 'alert-circle' : KINDS[kind].icon}
        tone={isRefused ? 'error' : KINDS[kind].tone}
      />
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {name}
        </Text>
        <Text
          role={isRefused ? 'alert' : undefined}
          variant="detail"
          color={isRefused ? 'error' : 'mutedText'}
        >
          {describeStatus(status)}
        </Text>
        {status.phase === 'compressing' && (
          <ProgressBar
            label={`Compressing ${name}`}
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

/** Shows each picked file's progress, and the reason for each refusal. */
export function ImportSheet({ batch, onClose }: { batch: ImportBatch; onClose: () => void }) {
  const styles = useStyles();
  const statuses = batch.files.map(({ status }) => status);
  const refusals = statuses.filter((status) => status.phase === 'refused');
  const importedCount = statuses.filter(({ phase }) => phase === 'imported').length;
  const isRunning = importedCount + refusals.length < statuses.length;
  const isAccessDenied = [batch, ...refusals].some(({ error }) => isPermissionError(error));
  const summary = `${importedCount} of ${formatCount(statuses.length, 'file')} imported`;

  // "Stop importing?" closes when the import ends.
  useEffect(() => (isRunning ? () => resolveConfirmation(false) : undefined), [isRunning]);

  async function requestClose() {
    if (!isRunning || (await confirmAction(STOP_CONFIRMATION))) onClose();
  }

  return (
    <Sheet
      title={KINDS[batch.kind].title}
      subtitle={statuses.length > 1 ? summary : undefined}
      footer={
        <Button
          label={isRunning ? 'Cancel' : 'Done'}
          variant={isRunning ? 'neutral' : 'primary'}
          onPress={onClose}
        />
      }
      onClose={() => void requestClose()}
    >
      {isAccessDenied ? (
        <PermissionBanner message={PERMISSION_MESSAGE} />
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
