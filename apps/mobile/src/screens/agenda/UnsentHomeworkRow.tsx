import { StyleSheet } from 'react-native';

import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Tag } from '../../components/Tag';
import { useOpenThread } from '../../hooks/useOpenThread';
import { spacing } from '../../theme';
import { getAudienceLabel } from '../../utils/threadText';
import type { UnsentHomework } from './useUnsentHomework';

/** Opens the homework's thread, which has the controls to edit, retry or discard it. */
export function UnsentHomeworkRow({ homework }: { homework: UnsentHomework }) {
  const openThread = useOpenThread();
  const { title, thread, isRefused } = homework;
  const tone = isRefused ? 'error' : 'warning';
  return (
    <ListRow
      title={title}
      subtitle={getAudienceLabel(thread)}
      leading={<IconTile icon="clipboard" tone={tone} />}
      trailing={<Tag tone={tone} label={isRefused ? 'Not sent' : 'Waiting'} />}
      style={styles.row}
      onPress={() => openThread(thread.id)}
    />
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: spacing.sm },
});
