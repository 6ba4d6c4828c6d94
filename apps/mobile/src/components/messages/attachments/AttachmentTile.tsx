import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { IconTile } from '@/components/common/IconTile';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import type { AttachmentContent } from '@/database/schema/messaging';
import { createStyles, radii, spacing } from '@/theme';

import { ATTACHMENT_FORMATS, describeAttachment } from './attachmentFormats';

interface AttachmentTileProps {
  attachment: AttachmentContent;
  caption?: string;
  trailing?: ReactNode;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function AttachmentTile({
  attachment,
  caption = describeAttachment(attachment),
  trailing,
  onPress,
  style,
}: AttachmentTileProps) {
  const styles = useStyles();
  const { icon, tone } = ATTACHMENT_FORMATS[attachment.type];
  const content = (
    <>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.texts}>
        <Text variant="label" numberOfLines={2}>
          {attachment.title}
        </Text>
        <Text variant="caption" color="mutedText" numberOfLines={2}>
          {caption}
        </Text>
      </View>
      {trailing}
    </>
  );
  return onPress ? (
    <Touchable
      aria-label={`Open ${attachment.title}, ${caption}`}
      style={[styles.tile, style]}
      onPress={onPress}
    >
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
