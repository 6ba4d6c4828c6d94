import type { StyleProp, ViewStyle } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { useIntl } from '@/hooks/common/useIntl';
import { useRootNavigation } from '@/navigation/routes';

import { useKeptItems } from './useKeptItems';

/** Leads to the kept items, and renders nothing when there are none. */
export function KeptItemsRow({ style }: { style?: StyleProp<ViewStyle> }) {
  const { formatMessage } = useIntl();
  const navigation = useRootNavigation();
  const { data } = useKeptItems();
  const unsentCount = data ? data.unsentEntries.length + data.lostMessages.length : 0;
  const draftCount = data?.draftRows.length ?? 0;
  const copyCount = data?.copies.length ?? 0;
  if (unsentCount + draftCount + copyCount === 0) return null;
  const descriptions = [
    unsentCount > 0 &&
      formatMessage(
        {
          id: 'messages.kept.unsentCount',
          defaultMessage: '{unsentCount, plural, one {# unsent message} other {# unsent messages}}',
        },
        { unsentCount },
      ),
    draftCount > 0 &&
      formatMessage(
        {
          id: 'messages.kept.draftCount',
          defaultMessage: '{draftCount, plural, one {# draft} other {# drafts}}',
        },
        { draftCount },
      ),
    copyCount > 0 &&
      formatMessage(
        {
          id: 'messages.kept.copyCount',
          defaultMessage: '{copyCount, plural, one {# copy} other {# copies}}',
        },
        { copyCount },
      ),
  ];
  return (
    <ListRow
      title={formatMessage({ id: 'messages.kept.title', defaultMessage: 'Kept for you' })}
      subtitle={descriptions.filter(Boolean).join(' · ')}
      leading={<IconTile icon="archive" tone={unsentCount > 0 ? 'error' : 'warning'} />}
      trailing={<Icon name="chevron-forward" size={18} color="mutedText" />}
      style={style}
      onPress={() => navigation.navigate('KeptItems')}
    />
  );
}
