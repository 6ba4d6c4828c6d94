import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { Icon, type IconName } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { useLayout } from '@/hooks/common/useLayout';
import { spacing, type ColorName } from '@/theme';

const AVATAR_SIZE = 32;
const CONTENT_WIDTHS = { text: undefined, attachments: 320, homework: 440 };

export function getContentType(message: { homework: object | null; attachments: object[] }) {
  if (message.homework) return 'homework';
  return message.attachments.length > 0 ? 'attachments' : 'text';
}

interface MessageLayoutProps {
  /** Absent for the user's own message. */
  senderName?: string;
  contentType: keyof typeof CONTENT_WIDTHS;
  menu?: { label: string; open: () => void };
  /** A button beside the message, before the menu button. */
  accessory?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** Puts a message on its sender's side, with its menu button beside it and its status below. */
export function MessageLayout(props: MessageLayoutProps) {
  const { senderName, contentType, menu, accessory, footer, children } = props;
  const { hasLargeText } = useLayout();
  const isOwn = senderName === undefined;
  return (
    <View testID="message" style={styles.message}>
      <View style={[styles.row, isOwn && styles.ownRow]}>
        {!isOwn && (
          <View style={styles.avatar}>
            <Avatar name={senderName} size={AVATAR_SIZE} />
          </View>
        )}
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={[styles.content, { width: CONTENT_WIDTHS[contentType] }]}
          onLongPress={menu?.open}
        >
          {children}
        </Pressable>
        <View style={[styles.gutter, hasLargeText && styles.stackedGutter]}>
          {accessory}
          {menu && (
            <IconButton
              icon="ellipsis-horizontal"
              label={menu.label}
              color="mutedText"
              onPress={menu.open}
            />
          )}
        </View>
      </View>
      {footer && <View style={isOwn ? styles.ownFooter : styles.receivedFooter}>{footer}</View>}
    </View>
  );
}

interface MessageStatusProps {
  text: string;
  icon?: IconName;
  color?: ColorName;
}

export function MessageStatus({ text, icon, color = 'mutedText' }: MessageStatusProps) {
  return (
    <View style={styles.status}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="caption" color={color} style={styles.statusText}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { gap: spacing.xs, paddingVertical: 6 },
  row: { flexDirection: 'row', alignItems: 'center' },
  ownRow: { flexDirection: 'row-reverse' },
  gutter: { flexDirection: 'row', minWidth: spacing.lg },
  stackedGutter: { flexDirection: 'column' },
  avatar: { alignSelf: 'flex-end', marginEnd: spacing.sm },
  content: { flexShrink: 1, maxWidth: 520 },
  ownFooter: { alignItems: 'flex-end', gap: spacing.xs },
  receivedFooter: { alignItems: 'flex-start', marginStart: AVATAR_SIZE + spacing.sm },
  status: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  statusText: { flexShrink: 1 },
});
