import { useState } from 'react';

import { Chip } from '@/components/common/Chip';
import { ChipRow } from '@/components/common/ChipRow';
import type { Message } from '@/database/messages/messageRepository';
import { useIntl } from '@/hooks/common/useIntl';
import { useClasses } from '@/hooks/messages/useClassroom';

export interface AudienceSelection {
  classId?: string;
  groupId?: string;
}

export function matchesAudience(
  audience: Pick<Message, 'classId' | 'audienceId'>,
  { classId, groupId }: AudienceSelection,
): boolean {
  if (groupId) return audience.audienceId === groupId;
  return !classId || audience.classId === classId;
}

/** A selected group that is deleted has no chip, so the selection widens to its class. */
export function useAudienceSelection() {
  const [selection, setSelection] = useState<AudienceSelection>({});
  const { classId, groupId } = selection;
  const groups = useClasses().data?.find(({ id }) => id === classId)?.groups;
  const hasGroup = groups?.some(({ id }) => id === groupId);
  const audience: AudienceSelection = hasGroup ? selection : { classId };
  return [audience, setSelection] as const;
}

interface AudienceFilterProps {
  selection: AudienceSelection;
  onChange: (selection: AudienceSelection) => void;
}

/** The teacher's classes and, below them, the groups of the selected class. */
export function AudienceFilter({ selection: { classId, groupId }, onChange }: AudienceFilterProps) {
  const { formatMessage } = useIntl();
  const classes = (useClasses().data ?? []).filter(
    ({ id, archived }) => !archived || id === classId,
  );
  const groups = classes.find(({ id }) => id === classId)?.groups ?? [];
  if (classes.length === 0) return null;
  return (
    <>
      <ChipRow>
        <Chip
          label={formatMessage({ id: 'homework.agenda.allClasses', defaultMessage: 'All classes' })}
          isSelected={!classId}
          onPress={() => onChange({})}
        />
        {classes.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            isSelected={id === classId}
            onPress={() => onChange({ classId: id })}
          />
        ))}
      </ChipRow>
      {groups.length > 0 && (
        <ChipRow>
          <Chip
            label={formatMessage({ id: 'homework.agenda.everyone', defaultMessage: 'Everyone' })}
            isSelected={!groupId}
            onPress={() => onChange({ classId })}
          />
          {groups.map(({ id, name }) => (
            <Chip
              key={id}
              label={name}
              icon="people"
              isSelected={id === groupId}
              onPress={() => onChange({ classId, groupId: id })}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}
