import type { MenuItem } from '@/components/common/MenuSheet';
import { useIntl } from '@/hooks/common/useIntl';
import { closeDetachedSheet, showDetachedSheet } from '@/stores/common/overlayStore';

import { PdfExportSheet } from './PdfExportSheet';

interface MenuSubject {
  type: string;
  id: string;
  pageCount?: number | null;
}

/** Returns the "Export as PDF" entry, which books and media do not have. */
export function useExportMenuItems({ type, id, pageCount }: MenuSubject): MenuItem[] {
  const { formatMessage } = useIntl();
  if (type !== 'notebook' && type !== 'handout' && type !== 'attachment') return [];
  const item = { type, id, pageCount: pageCount ?? 1 } as const;
  return [
    {
      label: formatMessage({ id: 'reader.export.label', defaultMessage: 'Export as PDF' }),
      icon: 'share-outline',
      description: formatMessage({
        id: 'reader.export.description',
        defaultMessage: 'With your writing and notes',
      }),
      onPress: () => showDetachedSheet(<PdfExportSheet item={item} onClose={closeDetachedSheet} />),
    },
  ];
}
