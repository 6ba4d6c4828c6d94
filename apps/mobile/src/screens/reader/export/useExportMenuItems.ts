import { useIsMutating } from '@tanstack/react-query';

import type { MenuItem } from '@/components/common/MenuSheet';
import { useAccount } from '@/hooks/common/useAccount';
import { showErrorToast } from '@/hooks/common/useAction';
import { useGuardedMutation } from '@/hooks/common/useGuardedMutation';
import { useIntl } from '@/hooks/common/useIntl';
import { dismissToast, showToast } from '@/stores/common/overlayStore';

import { exportItem, type ExportableType } from './exportItem';

const MUTATION_KEY = ['exportItem'];

/** Returns the "Export as PDF" entry, which books and media do not have. */
export function useExportMenuItems({ type, id }: { type: string; id: string }): MenuItem[] {
  const { formatMessage } = useIntl();
  const account = useAccount();
  const isExporting = useIsMutating({ mutationKey: MUTATION_KEY }) > 0;
  const { mutate } = useGuardedMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: (exportableType: ExportableType) => exportItem(account, exportableType, id),
    onSuccess: dismissToast,
    onError: showErrorToast,
  });
  if (type !== 'notebook' && type !== 'handout' && type !== 'attachment') return [];
  return [
    {
      label: formatMessage({ id: 'reader.export.label', defaultMessage: 'Export as PDF' }),
      icon: 'share-outline',
      description: formatMessage({
        id: 'reader.export.description',
        defaultMessage: 'With your writing and notes',
      }),
      onPress() {
        showToast({
          message: isExporting
            ? formatMessage({
                id: 'reader.export.busy',
                defaultMessage: 'A PDF is still being prepared',
              })
            : formatMessage({
                id: 'reader.export.preparing',
                defaultMessage: 'Preparing the PDF…',
              }),
        });
        if (!isExporting) mutate(type);
      },
    },
  ];
}
