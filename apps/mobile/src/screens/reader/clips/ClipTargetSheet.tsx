import { ErrorState } from '@/components/common/ErrorState';
import { SettingsGroup } from '@/components/common/SettingsGroup';
import { SettingsRow } from '@/components/common/SettingsRow';
import { Sheet } from '@/components/common/Sheet';
import { SkeletonRows } from '@/components/common/Skeleton';
import { LIBRARY_TABLES, listRecentItems } from '@/database/library/libraryRepository';
import { useIntl } from '@/hooks/common/useIntl';
import { useLocalQuery } from '@/hooks/common/useLocalQuery';
import { useWorkspaceState } from '@/screens/reader/workspace/workspaceContext';
import { getOtherPane } from '@/screens/reader/workspace/workspaceStore';

interface ClipTargetSheetProps {
  isSending: boolean;
  /** `null` asks for a new notebook. */
  onSelect: (notebookId: string | null) => void;
  onClose: () => void;
}

/** Lists the other pane's notebook first, and then the most recently opened ones. */
export function ClipTargetSheet({ isSending, onSelect, onClose }: ClipTargetSheetProps) {
  const { formatMessage } = useIntl();
  const openItemId = useWorkspaceState((state) => getOtherPane(state)?.item.itemId);
  const { data, error, refetch } = useLocalQuery({
    queryKey: ['clipTargets'],
    tables: LIBRARY_TABLES,
    read: (database) => listRecentItems(database),
    gcTime: 0,
  });
  const notebooks = data
    ?.filter(({ type }) => type === 'notebook')
    .sort((first, second) => Number(second.id === openItemId) - Number(first.id === openItemId));
  const openLabel = formatMessage({ id: 'reader.clip.openNow', defaultMessage: 'Open now' });
  return (
    <Sheet
      title={formatMessage({ id: 'reader.clip.send', defaultMessage: 'Send to a notebook' })}
      onClose={onClose}
    >
      {error && (
        <ErrorState
          title={formatMessage({
            id: 'reader.workspace.loadError',
            defaultMessage: 'Your library did not load',
          })}
          error={error}
          onRetry={refetch}
        />
      )}
      {!error && !notebooks && <SkeletonRows rowCount={3} />}
      {notebooks && (
        <SettingsGroup>
          {notebooks.map(({ id, title }) => (
            <SettingsRow
              key={id}
              icon="journal-outline"
              label={title}
              description={id === openItemId ? openLabel : undefined}
              disabled={isSending}
              onPress={() => onSelect(id)}
            />
          ))}
          <SettingsRow
            icon="add"
            label={formatMessage({ id: 'reader.clip.newNotebook', defaultMessage: 'New notebook' })}
            disabled={isSending}
            onPress={() => onSelect(null)}
          />
        </SettingsGroup>
      )}
    </Sheet>
  );
}
