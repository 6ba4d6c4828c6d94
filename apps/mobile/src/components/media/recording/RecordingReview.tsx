import { LIMITS } from '@deskleaf/api-client';
import { useEffect, useState } from 'react';

import { Button } from '@/components/common/Button';
import { ButtonRow } from '@/components/common/ButtonRow';
import { TextField } from '@/components/common/TextField';
import { AudioControl } from '@/components/media/playback/AudioControl';
import { updateItem, type LibraryItem } from '@/database/library/libraryRepository';
import { useAccount } from '@/hooks/common/useAccount';
import { useAction } from '@/hooks/common/useAction';
import { useIntl } from '@/hooks/common/useIntl';
import { getAudioTrack } from '@/services/library/itemFiles';

interface RecordingReviewProps {
  item: LibraryItem<'media'>;
  submitLabel: string;
  onSubmit: (item: LibraryItem<'media'>) => void;
  onRecordAgain: () => void;
}

export function RecordingReview({ item, submitLabel, ...actions }: RecordingReviewProps) {
  const { formatMessage } = useIntl();
  const account = useAccount();
  const [typedTitle, setTypedTitle] = useState('');
  const title = typedTitle.trim() || item.title;
  useEffect(() => () => account.playback.stop(item.id), [account, item.id]);

  // Each edit is stored, so closing the sheet loses no typed title.
  const saveTitle = useAction((text: string) =>
    updateItem(account.database, item.id, { title: text.trim() || item.title }),
  );
  const submit = useAction(async () => {
    await updateItem(account.database, item.id, { title });
    actions.onSubmit({ ...item, title });
  });
  const recordAgain = useAction(async () => {
    await updateItem(account.database, item.id, { deletedAt: Date.now() });
    actions.onRecordAgain();
  });

  return (
    <>
      <AudioControl track={getAudioTrack(account, { ...item, title })} />
      <TextField
        label={formatMessage({ id: 'library.item.titleLabel', defaultMessage: 'Title' })}
        placeholder={item.title}
        value={typedTitle}
        maxLength={LIMITS.titleMaxLength}
        returnKeyType="done"
        onChangeText={(text) => {
          setTypedTitle(text);
          saveTitle.mutate(text);
        }}
      />
      <ButtonRow>
        <Button
          label={formatMessage({
            id: 'media.recorder.recordAgain',
            defaultMessage: 'Record again',
          })}
          variant="neutral"
          onPress={() => recordAgain.mutate()}
        />
        <Button label={submitLabel} isLoading={submit.isPending} onPress={() => submit.mutate()} />
      </ButtonRow>
    </>
  );
}
