import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { MenuSheet } from '@/components/common/MenuSheet';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { formatRate } from '@/components/media/playback/playbackRates';
import { useIntl } from '@/hooks/common/useIntl';
import { useReadingPreferences } from '@/hooks/reader/useReadingPreferences';
import { JumpToPageSheet } from '@/screens/reader/bars/JumpToPageSheet';
import type { ReaderSlotContext } from '@/screens/reader/readerSlots';
import { radii, spacing, useTheme } from '@/theme';

import { SPEECH_RATES } from './readingOptions';
import type { PageSpeech } from './usePageSpeech';

function PageControls({ document, pageIndex, pageLabel, goToPage, jumpToPage }: ReaderSlotContext) {
  const { formatMessage } = useIntl();
  const [isJumping, setIsJumping] = useState(false);
  return (
    <View style={styles.group}>
      <IconButton
        icon="chevron-back"
        label={formatMessage({
          id: 'reader.pageControls.previous',
          defaultMessage: 'Previous page',
        })}
        disabled={pageIndex === 0}
        onPress={() => goToPage(pageIndex - 1)}
      />
      <Touchable
        aria-label={formatMessage(
          {
            id: 'reader.pageControls.goToPage',
            defaultMessage: 'Go to page. Now on page {pageLabel}',
          },
          { pageLabel },
        )}
        aria-live="polite"
        style={styles.centered}
        onPress={() => setIsJumping(true)}
      >
        <Text variant="label">
          {formatMessage(
            { id: 'reader.page.shortTitle', defaultMessage: 'Page {pageLabel}' },
            { pageLabel },
          )}
        </Text>
      </Touchable>
      <IconButton
        icon="chevron-forward"
        label={formatMessage({ id: 'reader.pageControls.next', defaultMessage: 'Next page' })}
        disabled={pageIndex === document.pageCount - 1}
        onPress={() => goToPage(pageIndex + 1)}
      />
      {isJumping && (
        <JumpToPageSheet
          document={document}
          jumpToPage={jumpToPage}
          onClose={() => setIsJumping(false)}
        />
      )}
    </View>
  );
}

function RateButton() {
  const { formatMessage } = useIntl();
  const { speechRate, updatePreferences } = useReadingPreferences();
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <Touchable
        aria-label={formatMessage(
          { id: 'reader.speech.rate', defaultMessage: 'Voice speed, {rate}' },
          { rate: formatRate(speechRate) },
        )}
        style={styles.centered}
        onPress={() => setIsChoosing(true)}
      >
        <Text variant="label" color="listen">
          {formatRate(speechRate)}
        </Text>
      </Touchable>
      {isChoosing && (
        <MenuSheet
          title={formatMessage({ id: 'reader.settings.speechRate', defaultMessage: 'Voice speed' })}
          items={SPEECH_RATES.map((rate) => ({
            label: formatRate(rate),
            icon: 'speedometer-outline',
            isSelected: rate === speechRate,
            onPress: () => updatePreferences({ speechRate: rate }),
          }))}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

function SpeechControls({ speech }: { speech: PageSpeech }) {
  const { formatMessage } = useIntl();
  const { colors } = useTheme();
  const { isReading, setIsReading, sentenceIndex, sentenceCount, seekToSentence } = speech;
  const currentIndex = sentenceIndex ?? -1;
  return (
    <View style={[styles.group, styles.player, { backgroundColor: colors.listenTint }]}>
      <IconButton
        icon="play-back"
        label={formatMessage({ id: 'reader.speech.previous', defaultMessage: 'Previous sentence' })}
        color="listen"
        disabled={currentIndex <= 0}
        onPress={() => seekToSentence(currentIndex - 1)}
      />
      <Touchable
        aria-label={
          isReading
            ? formatMessage({ id: 'reader.speech.pause', defaultMessage: 'Pause reading' })
            : formatMessage({ id: 'reader.speech.start', defaultMessage: 'Read aloud' })
        }
        disabled={!isReading && sentenceCount === 0}
        style={[styles.centered, styles.playButton, { backgroundColor: colors.listen }]}
        onPress={() => setIsReading(!isReading)}
      >
        <Icon name={isReading ? 'pause' : 'volume-high'} color="onPrimary" />
      </Touchable>
      <IconButton
        icon="play-forward"
        label={formatMessage({ id: 'reader.speech.next', defaultMessage: 'Next sentence' })}
        color="listen"
        disabled={currentIndex >= sentenceCount - 1}
        onPress={() => seekToSentence(currentIndex + 1)}
      />
      <RateButton />
    </View>
  );
}

export function TextViewControls({
  speech,
  ...context
}: ReaderSlotContext & { speech: PageSpeech }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.bar, { borderColor: colors.border }]}>
      <View style={styles.row}>
        <PageControls {...context} />
        <SpeechControls speech={speech} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', padding: spacing.sm, borderTopWidth: 1 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.xs,
    width: '100%',
    maxWidth: 750,
  },
  group: { flexDirection: 'row', alignItems: 'center' },
  centered: { alignItems: 'center', justifyContent: 'center' },
  player: { padding: spacing.xs, borderRadius: radii.pill },
  playButton: { width: 48, height: 48, borderRadius: radii.pill },
});
