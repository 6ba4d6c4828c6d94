import { useEffect, useRef, useState } from 'react';

import { Screen } from '@/components/common/Screen';
import { useAccount } from '@/hooks/common/useAccount';
import type { RootScreenProps } from '@/navigation/routes';

import { ReaderPane } from './ReaderPane';
import { WorkspaceContext } from './workspace/workspaceContext';
import { WorkspaceLayout } from './workspace/WorkspaceLayout';
import { createWorkspace } from './workspace/workspaceStore';

export function ReaderScreen({ route: { params } }: RootScreenProps<'Reader'>) {
  const { toolSettings } = useAccount();
  const [workspace] = useState(() => createWorkspace(params, toolSettings));

  // Navigating to the Reader from inside it replaces `params`.
  const openedParamsRef = useRef(params);
  useEffect(() => {
    if (openedParamsRef.current !== params) workspace.openItem(params);
    openedParamsRef.current = params;
  }, [workspace, params]);

  return (
    <Screen hasMiniPlayerSlot={false}>
      <WorkspaceContext value={workspace}>
        <WorkspaceLayout>
          <ReaderPane />
        </WorkspaceLayout>
      </WorkspaceContext>
    </Screen>
  );
}
