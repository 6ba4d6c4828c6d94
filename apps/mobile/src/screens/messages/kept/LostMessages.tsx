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
import { useIntl } from '@/hooks/common/useIntl';
import { resendLostMessages } from '@/services/messages/lostMessages';
import { showToast } from '@/stores/common/overlayStore';
import { getBubbleText } from '@/utils/messages/threadText';

import { KeptMessage } from './KeptMessage';

/** Offers to send again what a server restore has lost. */
export function LostMessages({ rows }: { rows: UnconfirmedMessage[] }) {
  const { formatMessage } = useIntl();
  const account = useAccount();
  const resend = useAction(async (ids: string[]) => {
    await resendLostMessages(account, ids);
    showToast({
      message: formatMessage(
        {
          id: 'messages.lost.resending',
          defaultMessage:
            '{count, plural, one {Sending # message again} other {Sending # messages again}}',
        },
        { count: ids.length },
      ),
    });
  });
  if (rows.length === 0) return null;
  return (
    <>
      <SectionHeader
        title={formatMessage({
          id: 'messages.lost.title',
          defaultMessage: 'Messages that your school lost',
        })}
      />
      <Text color="mutedText">
        {formatMessage({
          id: 'messages.lost.explanation',
          defaultMessage:
            'Your school’s server went back to an earlier backup, so nobody else has these now.',
        })}
      </Text>
      {rows.length > 1 && (
        <Button
          label={formatMessage({ id: 'messages.lost.resendAll', defaultMessage: 'Send all again' })}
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
          action={
            <Chip
              icon="refresh"
              label={formatMessage({ id: 'messages.lost.resend', defaultMessage: 'Send again' })}
              onPress={() => resend.mutate([id])}
            />
          }
          onDiscard={() => deleteUnconfirmedMessage(account.database, id)}
        />
      ))}
    </>
  );
}
