import { useIsMutating } from '@tanstack/react-query';

import type { MenuItem } from '@/components/common/MenuSheet';
import { useAccount } from '@/hooks/common/useAccount';
import { showErrorToast } from '@/hooks/common/useAction';
import { useGuardedMutation } from '@/hooks/common/useGuardedMutation';
import { dismissToast, showToast } from '@/stores/common/overlayStore';

import { exportItem, type ExportableType } from './exportItem';

const MUTATION_KEY = ['exportItem'];

/** Returns the "Export as PDF" entry, which books and media do not have. */
export function useExportMenuItems({ type, id }: { type: string; id: string }): MenuItem[] {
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
      label: 'Export as PDF',
      icon: 'share-outline',
      description: 'With your writing and notes',
      onPress() {
        showToast({
          message: isExporting ? 'A PDF is still being prepared' : 'Preparing the PDF…',
        });
        if (!isExporting) mutate(type);
      },
    },
  ];
}
