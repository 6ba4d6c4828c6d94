import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/common/EmptyState';
import { ErrorState } from '@/components/common/ErrorState';
import { IconButton } from '@/components/common/IconButton';
import { OverlayLayer } from '@/components/common/overlay/OverlayLayer';
import { Skeleton } from '@/components/common/Skeleton';
import { Text } from '@/components/common/Text';
import { useBackButton } from '@/hooks/common/useBackButton';
import { useIntl } from '@/hooks/common/useIntl';
import { useScreenReaderFocus } from '@/hooks/common/useScreenReaderFocus';
import { useReadingPreferences } from '@/hooks/reader/useReadingPreferences';
import type { ReaderSlotContext } from '@/screens/reader/readerSlots';
import type { TextSource } from '@/services/reader/readingSupport/loadPageText';
import { MAX_FORM_WIDTH, readingThemes, spacing, ThemeContext } from '@/theme';

import { ReadingSettingsSheet } from './ReadingSettingsSheet';
import { ReflowedPage } from './ReflowedPage';
import { TextViewControls } from './TextViewControls';
import { usePageSpeech } from './usePageSpeech';
import { MISSING_TEXT_MESSAGES, usePageText } from './usePageText';

const SKELETON_LINE_WIDTHS = ['50%', '100%', '96%', '100%', '70%'] as const;

interface TextViewProps extends ReaderSlotContext {
  source: TextSource;
  startsReading: boolean;
  onClose: () => void;
}

/** Covers the Reader and shares its current page. */
export function TextView(props: TextViewProps) {
  const theme = readingThemes[useReadingPreferences().background];
  return (
    <OverlayLayer>
      <ThemeContext value={theme}>
        <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
        <TextViewPanel {...props} theme={theme} />
      </ThemeContext>
    </OverlayLayer>
  );
}

function ParagraphSkeleton() {
  const { formatMessage } = useIntl();
  return (
    <View
      role="progressbar"
      aria-label={formatMessage({ id: 'common.loading', defaultMessage: 'Loading' })}
      style={styles.skeleton}
    >
      {SKELETON_LINE_WIDTHS.map((width, index) => (
        <Skeleton key={index} style={[styles.skeletonLine, { width }]} />
      ))}
    </View>
  );
}

function TextViewPanel(props: TextViewProps & { theme: (typeof readingThemes)['light'] }) {
  const { formatMessage } = useIntl();
  const { document, pageIndex, source, startsReading, theme, onClose } = props;
  const { top, right, bottom, left } = useSafeAreaInsets();
  const [isSettingsOpen, setIsSettingsOpen] = useState(false);
  const { data: pageText, error, refetch } = usePageText(source, pageIndex);
  const speech = usePageSpeech(props, pageText, startsReading);
  const titleRef = useScreenReaderFocus();
  useBackButton(onClose);

  function renderPage() {
    if (pageText?.missingReason) {
      const { icon, title, hint } = MISSING_TEXT_MESSAGES[pageText.missingReason];
      return (
        <EmptyState
          tone="listen"
          icon={icon}
          title={formatMessage(title)}
          hint={formatMessage(hint)}
        />
      );
    }
    if (pageText) {
      const { language } = pageText;
      return (
        <ReflowedPage
          key={pageIndex}
          speech={speech}
          language={language}
          highlight={theme.highlight}
        />
      );
    }
    if (error)
      return (
        <ErrorState
          title={formatMessage({
            id: 'reader.textView.loadFailed',
            defaultMessage: 'The text did not load',
          })}
          error={error}
          onRetry={refetch}
        />
      );
    return <ParagraphSkeleton />;
  }

  const insets = { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left };
  return (
    <View
      role="dialog"
      aria-label={formatMessage({ id: 'reader.textView.title', defaultMessage: 'Text view' })}
      style={[styles.fill, insets, { backgroundColor: theme.colors.background }]}
      onAccessibilityEscape={onClose}
    >
      <View style={[styles.header, { borderColor: theme.colors.border }]}>
        <IconButton
          icon="chevron-down"
          label={formatMessage({ id: 'reader.textView.close', defaultMessage: 'Close text view' })}
          onPress={onClose}
        />
        <View style={styles.fill}>
          <Text ref={titleRef} role="heading" variant="bodyStrong" align="center" numberOfLines={1}>
            {document.title}
          </Text>
          <Text variant="caption" color="mutedText" align="center">
            {formatMessage({ id: 'reader.textView.title', defaultMessage: 'Text view' })}
          </Text>
        </View>
        <IconButton
          icon="text"
          label={formatMessage({ id: 'reader.settings.title', defaultMessage: 'Reading settings' })}
          onPress={() => setIsSettingsOpen(true)}
        />
      </View>
      <View style={styles.fill}>{renderPage()}</View>
      <TextViewControls {...props} speech={speech} />
      {isSettingsOpen && <ReadingSettingsSheet onClose={() => setIsSettingsOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  skeleton: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_FORM_WIDTH,
    gap: spacing.md,
    padding: spacing.lg,
  },
  skeletonLine: { height: 18 },
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm, borderBottomWidth: 1 },
});
