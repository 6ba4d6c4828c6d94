import { useEffect } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AudioControl } from '@/components/media/playback/AudioControl';
import type { Attachment } from '@/database/messages/attachmentRepository';
import { useAccount } from '@/hooks/common/useAccount';
import { useTrackPlayback } from '@/hooks/media/usePlayback';
import { useRootNavigation } from '@/navigation/routes';
import type { Account } from '@/services/account/account';
import {
  downloadAttachment,
  getContentFile,
} from '@/services/messages/attachments/attachmentFiles';
import { spacing } from '@/theme';

import { AttachmentTile } from './AttachmentTile';
import { useOpenAttachment } from './useOpenAttachment';

interface AttachmentViewProps {
  attachment: Attachment;
  caption?: string;
  style?: StyleProp<ViewStyle>;
}

/** Playback streams meanwhile, and reports a failure by itself. */
function storeForOffline(account: Account, attachmentId: string): void {
  downloadAttachment(account, attachmentId).catch(() => undefined);
}

function AttachmentView({ attachment, caption, style }: AttachmentViewProps) {
  const account = useAccount();
  const navigation = useRootNavigation();
  const { id, type, title } = attachment;
  const openAttachment = useOpenAttachment(attachment);
  const isPlaying = useTrackPlayback(id, (state) => state.isPlaying);
  useEffect(() => {
    if (isPlaying) storeForOffline(account, id);
  }, [account, id, isPlaying]);

  const contentFile = getContentFile(account, attachment);
  if (!contentFile || type === 'handout') {
    return (
      <AttachmentTile
        attachment={attachment}
        caption={caption}
        style={style}
        onPress={openAttachment}
      />
    );
  }

  const file = { path: contentFile.path, fileKey: contentFile.key };
  if (type === 'audio') {
    const durationSec = attachment.durationSec ?? undefined;
    return <AudioControl track={{ id, title, durationSec, file }} style={style} />;
  }
  const openVideo = () => {
    storeForOffline(account, id);
    navigation.navigate('Video', { title, file, attachmentId: id });
  };
  return <AttachmentTile attachment={attachment} style={style} onPress={openVideo} />;
}

interface AttachmentListProps {
  attachments: Attachment[];
  /** Replaces the description under each title. */
  caption?: string;
  itemStyle?: StyleProp<ViewStyle>;
}

/** A message's attachments. Each opens in the Reader or a player, and offline from then on. */
export function AttachmentList({ attachments, caption, itemStyle }: AttachmentListProps) {
  if (attachments.length === 0) return null;
  return (
    <View style={styles.list}>
      {attachments.map((attachment) => (
        <AttachmentView
          key={attachment.id}
          attachment={attachment}
          caption={caption}
          style={itemStyle}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
