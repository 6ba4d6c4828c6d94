import type { StyleProp, ViewStyle } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { useRootNavigation } from '@/navigation/routes';
import { formatCount } from '@/utils/common/format';

import { useKeptItems } from './useKeptItems';

/** Leads to the kept items, and renders nothing when there are none. */
export function KeptItemsRow({ style }: { style?: StyleProp<ViewStyle> }) {
  const navigation = useRootNavigation();
  const { data } = useKeptItems();
  const unsentCount = data ? data.unsentEntries.length + data.lostMessages.length : 0;
  const draftCount = data?.draftRows.length ?? 0;
  const copyCount = data?.copies.length ?? 0;
  if (unsentCount + draftCount + copyCount === 0) return null;
  const descriptions = [
    unsentCount > 0 && formatCount(unsentCount, 'unsent message'),
    draftCount > 0 && formatCount(draftCount, 'draft'),
    copyCount > 0 && formatCount(copyCount, 'copy', 'copies'),
  ];
  return (
    <ListRow
      title="Kept for you"
      subtitle={descriptions.filter(Boolean).join(' · ')}
      leading={<IconTile icon="archive" tone={unsentCount > 0 ? 'error' : 'warning'} />}
      trailing={<Icon name="chevron-forward" size={18} color="mutedText" />}
      style={style}
      onPress={() => navigation.navigate('KeptItems')}
    />
  );
}
