import { defineMessages } from '@formatjs/intl';

import { MenuSheet, type MenuItem } from '@/components/common/MenuSheet';
import { PAPERS, type Paper } from '@/database/schema/library';
import { useIntl } from '@/hooks/common/useIntl';

import type { PageActions } from './usePageActions';

const PAPER_NAMES = defineMessages<Paper>({
  ruled: { id: 'reader.pageGrid.ruled', defaultMessage: 'Ruled paper' },
  squared: { id: 'reader.pageGrid.squared', defaultMessage: 'Squared paper' },
});
const PAPER_ICONS = { ruled: 'reorder-four-outline', squared: 'grid-outline' } as const;

interface PageMenuSheetProps {
  pageId: string;
  pageIndex: number;
  paper: Paper | undefined;
  actions: PageActions;
  onStartMove: () => void;
  onClose: () => void;
}

export function PageMenuSheet(props: PageMenuSheetProps) {
  const { pageId, pageIndex, actions, onStartMove, onClose } = props;
  const { formatMessage } = useIntl();
  const items: MenuItem[] = [
    {
      label: formatMessage({
        id: 'reader.pageGrid.insertBefore',
        defaultMessage: 'Insert page before',
      }),
      icon: 'add-circle-outline',
      onPress: () => actions.insertPage(pageIndex),
    },
    {
      label: formatMessage({
        id: 'reader.pageGrid.insertAfter',
        defaultMessage: 'Insert page after',
      }),
      icon: 'add-circle-outline',
      onPress: () => actions.insertPage(pageIndex + 1),
    },
    {
      label: formatMessage({ id: 'reader.pageGrid.duplicate', defaultMessage: 'Duplicate' }),
      icon: 'copy-outline',
      onPress: () => actions.duplicatePage(pageId),
    },
    {
      label: formatMessage({ id: 'reader.pageGrid.move', defaultMessage: 'Move' }),
      icon: 'move-outline',
      onPress: onStartMove,
    },
    ...PAPERS.map((paper) => ({
      label: formatMessage(PAPER_NAMES[paper]),
      icon: PAPER_ICONS[paper],
      isSelected: paper === props.paper,
      onPress: () => actions.setPagePaper({ pageId, paper }),
    })),
    {
      label: formatMessage({ id: 'common.delete', defaultMessage: 'Delete' }),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => actions.deletePage({ pageId, pageIndex }),
    },
  ];
  return (
    <MenuSheet
      title={formatMessage(
        { id: 'reader.page.title', defaultMessage: 'Page {pageLabel}' },
        { pageLabel: pageIndex + 1 },
      )}
      items={items}
      onClose={onClose}
    />
  );
}
