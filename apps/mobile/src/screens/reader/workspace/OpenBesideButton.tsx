import { useState } from 'react';

import { IconButton } from '@/components/common/IconButton';
import { MenuSheet, type MenuItem } from '@/components/common/MenuSheet';
import { useIntl } from '@/hooks/common/useIntl';
import { useLayout } from '@/hooks/common/useLayout';

import { OpenBesideSheet } from './OpenBesideSheet';
import { SWITCH_TO } from './SwitchItemButton';
import { useWorkspace, useWorkspaceState } from './workspaceContext';
import { getOtherPane } from './workspaceStore';

/** Opens a second item in a wide window, and then offers to replace or close either one. */
export function OpenBesideButton({ itemId }: { itemId: string }) {
  const { formatMessage } = useIntl();
  const { isWide } = useLayout();
  const { activatePane, openBeside, closePane } = useWorkspace();
  const panes = useWorkspaceState((state) => state.panes);
  const besidePane = useWorkspaceState((state) => state.isSplit && getOtherPane(state));
  const [openSheet, setOpenSheet] = useState<'items' | 'panes' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const openLabel = formatMessage({ id: 'reader.workspace.open', defaultMessage: 'Open beside' });
  const splitLabel = formatMessage({
    id: 'reader.workspace.split',
    defaultMessage: 'Side by side',
  });
  const unopenedTitle = formatMessage({ id: 'reader.opening.title', defaultMessage: 'Opening…' });
  const closeItems = panes.map(({ paneId, title }): MenuItem => ({
    label: formatMessage(
      { id: 'reader.workspace.close', defaultMessage: 'Close “{title}”' },
      { title: title ?? unopenedTitle },
    ),
    icon: 'close',
    onPress: () => closePane(paneId),
  }));
  return (
    <>
      {isWide && (
        <IconButton
          icon="tool-split"
          label={besidePane ? splitLabel : openLabel}
          variant={besidePane ? 'tinted' : 'plain'}
          onPress={() => setOpenSheet(besidePane ? 'panes' : 'items')}
        />
      )}
      {openSheet === 'items' && (
        <OpenBesideSheet
          title={openLabel}
          excludedItemId={itemId}
          onSelect={openBeside}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'panes' && besidePane && (
        <MenuSheet
          title={splitLabel}
          items={[
            {
              label: formatMessage(SWITCH_TO, { title: besidePane.title ?? unopenedTitle }),
              icon: 'swap-horizontal',
              onPress: () => activatePane(besidePane.paneId),
            },
            {
              label: formatMessage(
                { id: 'reader.workspace.replace', defaultMessage: 'Replace “{title}”' },
                { title: besidePane.title ?? unopenedTitle },
              ),
              icon: 'library-outline',
              onPress: () => setOpenSheet('items'),
            },
            ...closeItems,
          ]}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
