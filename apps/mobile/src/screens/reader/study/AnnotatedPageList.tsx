import { View } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { listAnnotatedPages, type AnnotatedPage } from '@/database/reader/annotationRepository';
import { annotations } from '@/database/schema/annotations';
import { notebookPages } from '@/database/schema/library';
import { useIntl } from '@/hooks/common/useIntl';
import { useLocalQuery } from '@/hooks/common/useLocalQuery';
import { createStyles, radii, spacing } from '@/theme';

import { PageList, type PageListProps } from './PageList';

function AnnotationSummary({ strokeCount, pictureCount, noteTexts }: AnnotatedPage) {
  const { formatMessage } = useIntl();
  const styles = useStyles();
  return (
    <View style={styles.summary}>
      {noteTexts.map((text, index) => (
        <Text key={index} variant="detail" numberOfLines={4} style={styles.note}>
          {text}
        </Text>
      ))}
      {strokeCount > 0 && (
        <View style={styles.ink}>
          <Icon name="tool-pen" size={14} color="primary" />
          <Text variant="captionStrong" color="primary">
            {formatMessage({ id: 'reader.study.hasStrokes', defaultMessage: 'Pen or highlighter' })}
          </Text>
        </View>
      )}
      {pictureCount > 0 && (
        <View style={styles.ink}>
          <Icon name="tool-picture" size={14} color="primary" />
          <Text variant="captionStrong" color="primary">
            {formatMessage(
              {
                id: 'reader.study.pictureCount',
                defaultMessage: '{pictureCount, plural, one {# picture} other {# pictures}}',
              },
              { pictureCount },
            )}
          </Text>
        </View>
      )}
    </View>
  );
}

export function AnnotatedPageList(props: PageListProps) {
  const { formatMessage } = useIntl();
  const query = useLocalQuery({
    queryKey: ['annotatedPages', props.itemId],
    tables: [annotations, notebookPages],
    read: (database) => listAnnotatedPages(database, props.itemId),
    gcTime: 0,
  });
  return (
    <PageList
      {...props}
      query={query}
      emptyState={
        <EmptyState
          icon="tool-note"
          tone="warning"
          title={formatMessage({ id: 'reader.study.noNotes', defaultMessage: 'No notes yet' })}
          hint={formatMessage({
            id: 'reader.study.noNotesHint',
            defaultMessage: 'Pages that you write on, highlight or add a note to are listed here.',
          })}
        />
      }
      createRow={(page) => ({ pageIndex: page.pageIndex, footer: <AnnotationSummary {...page} /> })}
    />
  );
}

const useStyles = createStyles((colors) => ({
  summary: { gap: spacing.sm, marginTop: spacing.sm },
  note: { padding: spacing.sm, borderRadius: radii.md, backgroundColor: colors.warningTint },
  ink: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
