import { StyleSheet, View } from 'react-native';

import { useIntl } from '@/hooks/common/useIntl';
import type { TextSource } from '@/services/reader/readingSupport/loadPageText';

import { MISSING_TEXT_MESSAGES, usePageText } from './usePageText';

interface AccessiblePageTextProps {
  source: TextSource;
  pageIndex: number;
}

/** Gives a screen reader the paragraphs of a page image, as invisible bands from top to bottom. */
export function AccessiblePageText({ source, pageIndex }: AccessiblePageTextProps) {
  const { formatMessage } = useIntl();
  const { data, isError } = usePageText(source, pageIndex);
  const notice = data?.missingReason && MISSING_TEXT_MESSAGES[data.missingReason].title;
  const fallbackLabels = isError
    ? [
        formatMessage({
          id: 'reader.textView.pageTextFailed',
          defaultMessage: 'The text of this page did not load',
        }),
      ]
    : [];
  const labels = notice ? [formatMessage(notice)] : (data?.paragraphs ?? fallbackLabels);
  return (
    <View testID="document-text" style={styles.page}>
      {labels.map((label, index) => (
        <View
          key={index}
          accessible
          role={data?.headingIndexes.includes(index) ? 'heading' : 'article'}
          aria-label={label}
          accessibilityLanguage={data?.language ?? undefined}
          style={styles.band}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { position: 'absolute', inset: 0 },
  band: { flex: 1 },
});
