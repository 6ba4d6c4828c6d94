import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { SectionHeader } from '@/components/common/SectionHeader';
import { Text } from '@/components/common/Text';
import {
  deleteUnconfirmedMessage,
  type UnconfirmedMessage,
} from '@/database/messages/unconfirmedMessageRepository';
import { useAccount } from '@/hooks/common/useAccount';
import { useAction } from '@/hooks/common/useAction';
import { resendLostMessages } from '@/services/messages/lostMessages';
import { showToast } from '@/stores/common/overlayStore';
import { formatCount } from '@/utils/common/format';
import { getBubbleText } from '@/utils/messages/threadText';

import { KeptMessage } from './KeptMessage';

/** Offers to send again what a server restore has lost. */
export function LostMessages({ rows }: { rows: UnconfirmedMessage[] }) {
  const account = useAccount();
  const resend = useAction(async (ids: string[]) => {
    await resendLostMessages(account, ids);
    showToast({ message: `Sending ${formatCount(ids.length, 'message')} again` });
  });
  if (rows.length === 0) return null;
  return (
    <>
      <SectionHeader title="Messages that your school lost" />
      <Text color="mutedText">
        Your school’s server went back to an earlier backup, so nobody else has these now.
      </Text>
      {rows.length > 1 && (
        <Button
          label="Send all again"
          icon="send"
          onPress={() => resend.mutate(rows.map(({ id }) => id))}
        />
      )}
      {rows.map(({ id, threadTitle, data }) => (
        <KeptMessage
          key={id}
          threadTitle={threadTitle}
          homeworkTitle={data.homework?.title}
          text={getBubbleText(data)}
          attachments={data.attachments}
          action={<Chip icon="refresh" label="Send again" onPress={() => resend.mutate([id])} />}
          onDiscard={() => deleteUnconfirmedMessage(account.database, id)}
        />
      ))}
    </>
  );
}
