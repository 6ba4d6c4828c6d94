import type { Schemas } from '@deskleaf/api-client';

import { Avatar } from '@/components/common/Avatar';
import { IconTile } from '@/components/common/IconTile';
import { formatPersonName } from '@/utils/classes/personNames';
import { selectByHash } from '@/utils/common/selectByHash';

const GROUP_TONES = ['watch', 'success', 'listen'] as const;

interface ThreadAvatarProps {
  thread: Pick<Schemas['Thread'], 'audienceType' | 'title'>;
  size?: number;
}

export function ThreadAvatar({ thread: { audienceType, title }, size }: ThreadAvatarProps) {
  if (audienceType === 'student') return <Avatar name={formatPersonName(title)} size={size} />;
  if (audienceType === 'class') return <IconTile icon="school" tone="primary" size={size} />;
  return <IconTile icon="people" tone={selectByHash(GROUP_TONES, title)} size={size} />;
}
