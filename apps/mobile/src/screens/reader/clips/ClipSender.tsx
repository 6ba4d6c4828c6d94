import { LIMITS } from '@deskleaf/api-client';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { insertNotebook } from '@/database/library/notebookRepository';
import type { Clip } from '@/database/schema/annotations';
import { useAccount } from '@/hooks/common/useAccount';
import { useAction } from '@/hooks/common/useAction';
import { usePageInfo, type PageInfo } from '@/hooks/reader/usePageInfo';
import type { PaneContext } from '@/screens/reader/tools/toolDefinition';
import { getPageHeightUnits, type Rect } from '@/screens/reader/viewport/geometry';
import { useWorkspace } from '@/screens/reader/workspace/workspaceContext';
import type { Account } from '@/services/account/account';
import { createPdfClip, type UnplacedClip } from '@/services/reader/clips/createClip';
import { createId } from '@/utils/common/createId';

import { clampRegion } from './clipLayout';
import type { ClipSelection } from './clipSelection';
import { ClipTargetSheet } from './ClipTargetSheet';
import { useOpenBeside } from './useOpenBeside';

async function createClip(
  account: Account,
  { itemType, itemId, getDocument }: PaneContext,
  { pageIndex, label, size }: PageInfo,
  region: Rect,
): Promise<UnplacedClip> {
  const { title, source } = getDocument();
  const page = { pageIndex, pageLabel: label, region, title };
  // Attached book pages come from the user's own book, so their clip refers to that.
  if (source.kind === 'book')
    return { source: { ...page, itemType: 'book', itemId: source.bookId } };
  if (source.kind === 'paper' || itemType === 'notebook')
    throw new Error(`itemId ${itemId} is a notebook, which cannot be clipped`);
  const clipSource: Clip['source'] = { ...page, itemType, itemId };
  return createPdfClip(account, clipSource, source.uri, size);
}

/** The notebook takes the source's title, so that the clip needs no form. Returns its ID. */
async function createNotebook({ database }: Account, sourceTitle: string): Promise<string> {
  const id = createId();
  const title = [...sourceTitle].slice(0, LIMITS.titleMaxLength).join('');
  await database.runTransaction((transaction) =>
    insertNotebook(transaction, { id, title, paper: 'ruled', pageCount: 1, collectionId: null }),
  );
  return id;
}

function SelectionSender({ pane, selection }: { pane: PaneContext; selection: ClipSelection }) {
  const account = useAccount();
  const workspace = useWorkspace();
  const openBeside = useOpenBeside();
  const { clipSelection } = pane;
  const pageInfo = usePageInfo(pane.getDocument(), selection.pageIndex);
  const region = pageInfo && clampRegion(selection.region, getPageHeightUnits(pageInfo.size));
  const isTooSmall = pageInfo !== null && region === null;
  useEffect(() => {
    if (isTooSmall) clipSelection.setState({ selection: null });
  }, [clipSelection, isTooSmall]);

  const send = useAction(
    async (input: { notebookId: string | null; page: PageInfo; region: Rect }) => {
      const pendingClip = await createClip(account, pane, input.page, input.region);
      // The user closed the sheet while the image was rendered.
      if (clipSelection.getState().selection !== selection) return;
      const itemId = input.notebookId ?? (await createNotebook(account, pendingClip.source.title));
      clipSelection.setState({ selection: null });
      workspace.selectTool('hand');
      openBeside({ itemType: 'notebook', itemId });
      workspace.selectTool('pen');
      workspace.updatePane(workspace.store.getState().activePaneId, { pendingClip });
    },
  );

  return (
    pageInfo &&
    region && (
      <ClipTargetSheet
        isSending={send.isPending}
        onSelect={(notebookId) => send.mutate({ notebookId, page: pageInfo, region })}
        onClose={() => clipSelection.setState({ selection: null })}
      />
    )
  );
}

/** Asks for the notebook of a selected region, and hands the clip to that notebook's pane. */
export function ClipSender({ pane }: { pane: PaneContext }) {
  const selection = useStore(pane.clipSelection, (state) => state.selection);
  return selection && <SelectionSender pane={pane} selection={selection} />;
}
