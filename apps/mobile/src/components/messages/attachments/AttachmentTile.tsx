import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { IconTile } from '@/components/common/IconTile';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { SenderLine } from '@/components/messages/SenderLine';
import type { AttachmentContent } from '@/database/schema/messaging';
import { useIntl } from '@/hooks/common/useIntl';
import { createStyles, radii, spacing } from '@/theme';

import { ATTACHMENT_FORMATS, describeAttachment } from './attachmentFormats';

interface AttachmentTileProps {
  attachment: AttachmentContent;
  caption?: string;
  /** Puts the teacher's badge before a `caption` that names the sender. */
  isFromTeacher?: boolean;
  trailing?: ReactNode;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function AttachmentTile({
  attachment,
  caption,
  isFromTeacher = false,
  trailing,
  onPress,
  style,
}: AttachmentTileProps) {
  const { formatMessage } = useIntl();
  const styles = useStyles();
  const { icon, tone } = ATTACHMENT_FORMATS[attachment.type];
  const description = caption ?? describeAttachment(attachment);
  const content = (
    <>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.texts}>
        <Text variant="label" numberOfLines={2}>
          {attachment.title}
        </Text>
        <SenderLine isTeacher={isFromTeacher} variant="caption" color="mutedText" numberOfLines={2}>
          {description}
        </SenderLine>
      </View>
      {trailing}
    </>
  );
  const openLabel = formatMessage(
    { id: 'messages.attachment.open', defaultMessage: 'Open {title}, {caption}' },
    { title: attachment.title, caption: description },
  );
  // The role comes first, where no title or name can imitate it.
  const label = isFromTeacher
    ? `${formatMessage({ id: 'messages.attachment.fromTeacher', defaultMessage: 'From your teacher.' })} ${openLabel}`
    : openLabel;
  return onPress ? (
    <Touchable aria-label={label} style={[styles.tile, style]} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View style={[styles.tile, style]}>{content}</View>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    padding: spacing.sm,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1, gap: 2 },
}));
