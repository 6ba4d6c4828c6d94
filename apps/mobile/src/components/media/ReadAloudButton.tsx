import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';

import { IconButton } from '@/components/common/IconButton';
import type { Message } from '@/database/messages/messageRepository';
import { useIntl } from '@/hooks/common/useIntl';
import { useSpeech } from '@/hooks/media/useSpeech';
import { formatDueDate } from '@/utils/common/dateFormats';
import { splitSentences } from '@/utils/reader/splitSentences';

function getSpokenText({ homework, text }: Message): string {
  if (!homework) return text.trim();
  const steps = homework.steps.map((step, index) => `${index + 1}. ${step}`);
  return [homework.title, formatDueDate(homework.dueDate), text, ...steps].join('\n');
}

/** Speaks while it is mounted and its screen is focused. */
function Speaker({ text, onEnd }: { text: string; onEnd: () => void }) {
  const sentences = useMemo(() => splitSentences(text), [text]);
  useSpeech({ sentences, language: null, isActive: true, onEnd });
  useFocusEffect(useCallback(() => onEnd, [onEnd]));
  return null;
}

/** Reads a message, or a homework with its due date and steps. Renders nothing without text. */
export function ReadAloudButton({ message }: { message: Message }) {
  const { formatMessage } = useIntl();
  // Holds an ID, not a flag, because a list reuses this component for other messages.
  const [spokenMessageId, setSpokenMessageId] = useState<string | null>(null);
  const stopSpeaking = useCallback(() => setSpokenMessageId(null), []);
  const isSpeaking = spokenMessageId === message.id;
  const text = getSpokenText(message);
  if (text === '') return null;
  return (
    <>
      <IconButton
        icon={isSpeaking ? 'stop-circle' : 'volume-medium-outline'}
        label={
          isSpeaking
            ? formatMessage({ id: 'media.speech.stop', defaultMessage: 'Stop reading' })
            : formatMessage({ id: 'media.speech.start', defaultMessage: 'Read aloud' })
        }
        color={isSpeaking ? 'listen' : 'mutedText'}
        onPress={() => setSpokenMessageId(isSpeaking ? null : message.id)}
      />
      {isSpeaking && <Speaker text={text} onEnd={stopSpeaking} />}
    </>
  );
}
