import { View } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { ChipRow } from '@/components/common/ChipRow';
import { FieldError } from '@/components/common/FieldError';
import { Text } from '@/components/common/Text';
import type { Thread } from '@/database/messages/threadRepository';
import { useIntl } from '@/hooks/common/useIntl';
import { compareNames } from '@/utils/common/compare';
import { getThreadTitle } from '@/utils/messages/threadText';

const AUDIENCE_ORDER = ['class', 'group', 'student'];

interface AudienceFieldProps {
  /** The threads that the teacher can write to. */
  threads: Thread[];
  value: Thread | undefined;
  error?: string;
  onChange: (thread: Thread) => void;
}

/** Chooses a class, and then all of it, one of its groups or one student. */
export function AudienceField({ threads, value, error, onChange }: AudienceFieldProps) {
  const { formatMessage } = useIntl();
  const audiences = threads
    .filter(({ classId }) => classId === value?.classId)
    .sort(
      (first, second) =>
        AUDIENCE_ORDER.indexOf(first.audienceType) - AUDIENCE_ORDER.indexOf(second.audienceType) ||
        compareNames(first.title, second.title),
    );
  return (
    <View>
      <Text variant="label" color="mutedText">
        {formatMessage({ id: 'homework.compose.audience', defaultMessage: 'For' })}
      </Text>
      <ChipRow>
        {threads
          .filter(({ audienceType }) => audienceType === 'class')
          .map((thread) => (
            <Chip
              key={thread.id}
              label={thread.className}
              isSelected={thread.classId === value?.classId}
              onPress={() => onChange(thread)}
            />
          ))}
      </ChipRow>
      {value && (
        <ChipRow>
          {audiences.map((thread) => (
            <Chip
              key={thread.id}
              label={getThreadTitle(thread)}
              icon={thread.audienceType === 'group' ? 'people' : undefined}
              isSelected={thread.id === value.id}
              onPress={() => onChange(thread)}
            />
          ))}
        </ChipRow>
      )}
      <FieldError message={error} />
    </View>
  );
}
