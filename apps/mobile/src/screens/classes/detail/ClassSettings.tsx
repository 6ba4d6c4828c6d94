import type { Schemas } from '@deskleaf/api-client';

import { SettingsGroup } from '@/components/common/SettingsGroup';
import { SettingsRow } from '@/components/common/SettingsRow';
import { SwitchRow } from '@/components/common/SwitchRow';
import type { ClassRoom } from '@/database/classes/classRepository';
import { useAccount } from '@/hooks/common/useAccount';
import { useAction } from '@/hooks/common/useAction';
import { useConfirmedAction } from '@/hooks/common/useConfirmedAction';
import { useIntl } from '@/hooks/common/useIntl';
import { resetJoinCode, updateClass } from '@/services/classes/classManagement';

interface ClassSettingsProps {
  classRoom: ClassRoom;
  onRename: () => void;
}

export function ClassSettings({ classRoom, onRename }: ClassSettingsProps) {
  const { formatMessage } = useIntl();
  const account = useAccount();
  const { id } = classRoom;
  const update = useAction((changes: Schemas['UpdateClassRequest']) =>
    updateClass(account, id, changes),
  );
  const confirmed = useConfirmedAction();
  const isBusy = update.isPending || confirmed.isPending;
  const resetConfirmation = {
    title: formatMessage({
      id: 'classes.settings.resetTitle',
      defaultMessage: 'Reset the join code?',
    }),
    message: formatMessage({
      id: 'classes.settings.resetMessage',
      defaultMessage:
        'The current code stops working. Students who have already joined stay in the class.',
    }),
    confirmLabel: formatMessage({
      id: 'classes.settings.resetConfirm',
      defaultMessage: 'Reset code',
    }),
  };
  const archiveConfirmation = {
    title: formatMessage({
      id: 'classes.settings.archiveTitle',
      defaultMessage: 'Archive this class?',
    }),
    message: formatMessage({
      id: 'classes.settings.archiveMessage',
      defaultMessage:
        'Everyone can still read its messages, but nobody can write or join. You can unarchive it later.',
    }),
    confirmLabel: formatMessage({
      id: 'classes.settings.archiveConfirm',
      defaultMessage: 'Archive',
    }),
  };

  if (classRoom.archived) {
    return (
      <SettingsGroup>
        <SettingsRow
          icon="arrow-undo-outline"
          label={formatMessage({
            id: 'classes.settings.unarchive',
            defaultMessage: 'Unarchive class',
          })}
          disabled={isBusy}
          onPress={() => update.mutate({ archived: false })}
        />
      </SettingsGroup>
    );
  }
  return (
    <>
      <SettingsGroup
        caption={formatMessage({ id: 'classes.settings.joining', defaultMessage: 'Joining' })}
        footnote={
          classRoom.joiningOpen
            ? formatMessage({
                id: 'classes.settings.joiningOpenHint',
                defaultMessage: 'Close joining once everyone is in the class.',
              })
            : formatMessage({
                id: 'classes.settings.joiningClosedHint',
                defaultMessage: 'Nobody can join, even with the code.',
              })
        }
      >
        <SwitchRow
          icon="enter-outline"
          label={formatMessage({
            id: 'classes.settings.joiningOpen',
            defaultMessage: 'Students can join',
          })}
          isOn={classRoom.joiningOpen ?? false}
          disabled={isBusy}
          onChange={(joiningOpen) => update.mutate({ joiningOpen })}
        />
        <SettingsRow
          icon="refresh-outline"
          label={formatMessage({
            id: 'classes.settings.resetCode',
            defaultMessage: 'Reset join code',
          })}
          disabled={isBusy}
          onPress={() => confirmed.run(resetConfirmation, () => resetJoinCode(account, id))}
        />
      </SettingsGroup>
      <SettingsGroup
        caption={formatMessage({ id: 'classes.settings.class', defaultMessage: 'Class' })}
      >
        <SettingsRow
          icon="create-outline"
          label={formatMessage({ id: 'classes.form.rename', defaultMessage: 'Rename class' })}
          onPress={onRename}
        />
        <SettingsRow
          icon="archive-outline"
          label={formatMessage({ id: 'classes.settings.archive', defaultMessage: 'Archive class' })}
          disabled={isBusy}
          onPress={() =>
            confirmed.run(archiveConfirmation, () => updateClass(account, id, { archived: true }))
          }
        />
      </SettingsGroup>
    </>
  );
}
