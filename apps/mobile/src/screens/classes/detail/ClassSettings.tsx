import type { Schemas } from '@deskleaf/api-client';

import { SettingsGroup } from '@/components/common/SettingsGroup';
import { SettingsRow } from '@/components/common/SettingsRow';
import { SwitchRow } from '@/components/common/SwitchRow';
import type { ClassRoom } from '@/database/classes/classRepository';
import { useAccount } from '@/hooks/common/useAccount';
import { useAction } from '@/hooks/common/useAction';
import { useConfirmedAction } from '@/hooks/common/useConfirmedAction';
import { resetJoinCode, updateClass } from '@/services/classes/classManagement';

const RESET_CONFIRMATION = {
  title: 'Reset the join code?',
  message: 'The current code stops working. Students who have already joined stay in the class.',
  confirmLabel: 'Reset code',
};

const ARCHIVE_CONFIRMATION = {
  title: 'Archive this class?',
  message:
    'Everyone can still read its messages, but nobody can write or join. You can unarchive it later.',
  confirmLabel: 'Archive',
};

interface ClassSettingsProps {
  classRoom: ClassRoom;
  onRename: () => void;
}

export function ClassSettings({ classRoom, onRename }: ClassSettingsProps) {
  const account = useAccount();
  const { id } = classRoom;
  const update = useAction((changes: Schemas['UpdateClassRequest']) =>
    updateClass(account, id, changes),
  );
  const confirmed = useConfirmedAction();
  const isBusy = update.isPending || confirmed.isPending;

  if (classRoom.archived) {
    return (
      <SettingsGroup>
        <SettingsRow
          icon="arrow-undo-outline"
          label="Unarchive class"
          disabled={isBusy}
          onPress={() => update.mutate({ archived: false })}
        />
      </SettingsGroup>
    );
  }
  return (
    <>
      <SettingsGroup
        caption="Joining"
        footnote={
          classRoom.joiningOpen
            ? 'Close joining once everyone is in the class.'
            : 'Nobody can join, even with the code.'
        }
      >
        <SwitchRow
          icon="enter-outline"
          label="Students can join"
          isOn={classRoom.joiningOpen ?? false}
          disabled={isBusy}
          onChange={(joiningOpen) => update.mutate({ joiningOpen })}
        />
        <SettingsRow
          icon="refresh-outline"
          label="Reset join code"
          disabled={isBusy}
          onPress={() => confirmed.run(RESET_CONFIRMATION, () => resetJoinCode(account, id))}
        />
      </SettingsGroup>
      <SettingsGroup caption="Class">
        <SettingsRow icon="create-outline" label="Rename class" onPress={onRename} />
        <SettingsRow
          icon="archive-outline"
          label="Archive class"
          disabled={isBusy}
          onPress={() =>
            confirmed.run(ARCHIVE_CONFIRMATION, () => updateClass(account, id, { archived: true }))
          }
        />
      </SettingsGroup>
    </>
  );
}
