import { useEffect, useEffectEvent } from 'react';
import { scheduleOnUI } from 'react-native-worklets';

import { insertNotebookPage, listNotebookPages } from '@/database/library/notebookPageRepository';
import { listPageAnnotations } from '@/database/reader/annotationRepository';
import { useAccount } from '@/hooks/common/useAccount';
import { showErrorToast } from '@/hooks/common/useAction';
import { getIntl } from '@/i18n/intl';
import type { PaneContext } from '@/screens/reader/tools/toolDefinition';
import { createZoom, getPageHeightUnits, type Size } from '@/screens/reader/viewport/geometry';
import type { Camera } from '@/screens/reader/viewport/useCamera';
import { useCurrentPane, useWorkspace } from '@/screens/reader/workspace/workspaceContext';
import type { Account } from '@/services/account/account';
import type { UnplacedClip } from '@/services/reader/clips/createClip';
import { showToast } from '@/stores/common/overlayStore';
import { createId } from '@/utils/common/createId';
import { getPaperSize } from '@/utils/reader/paperSize';

import { findClipRect, getTopClipRect } from './clipLayout';

function getPageHeight({ getDocument }: PaneContext): number {
  const { source } = getDocument();
  return getPageHeightUnits(getPaperSize(source.kind === 'paper' ? source.pageHeight : null));
}

/** Tries the open page and the next one, and then inserts a page. A full notebook uses the open one. */
export async function allocateClipRect(account: Account, pane: PaneContext, region: Size) {
  const { database, annotationWriter } = account;
  const shownIndex = pane.getPageIndex();
  const shownId = pane.getDocument().pageIds[shownIndex];
  const pageHeight = getPageHeight(pane);
  await annotationWriter.flush();
  // The database can have a pulled order that the pane has not applied yet.
  const pageIds = (await listNotebookPages(database, pane.itemId)).map(({ id }) => id);
  const storedIndex = pageIds.findIndex((pageId) => pageId === shownId);
  const openIndex = storedIndex >= 0 ? storedIndex : Math.min(shownIndex, pageIds.length - 1);
  for (const pageId of pageIds.slice(openIndex, openIndex + 2)) {
    const annotations = await listPageAnnotations(database, pane.itemId, pageId);
    const contents = annotations.map(({ content }) => content);
    const rect = findClipRect(region, pageHeight, contents);
    if (rect) return { pageId, rect };
  }
  const page = await database.runTransaction((transaction) =>
    insertNotebookPage(transaction, pane.itemId, { pageId: createId(), pageIndex: openIndex + 1 }),
  );
  return {
    pageId: page?.pageId ?? pageIds[openIndex] ?? '',
    rect: getTopClipRect(region, pageHeight),
  };
}

/** Adds the clip that another pane sent. `reloadDocument` applies a page that this inserts. */
export function usePendingClip(
  pane: PaneContext,
  camera: Camera,
  reloadDocument: () => Promise<void>,
  goToPage: (pageIndex: number) => void,
) {
  const account = useAccount();
  const { updatePane } = useWorkspace();
  const { paneId, pendingClip } = useCurrentPane();

  const addClip = useEffectEvent(async (clip: UnplacedClip) => {
    updatePane(paneId, { pendingClip: undefined });
    const { pageId, rect } = await allocateClipRect(account, pane, clip.source.region);
    await reloadDocument();
    const pageIndex =
      pane.editor.store.getState().pageOrder.findPageIndex(pageId) ?? pane.getPageIndex();
    goToPage(pageIndex);
    pane.editor.addAnnotations(pageIndex, [{ kind: 'clip', ...clip, ...rect }]);
    // A notebook's pages are never paired, so a page's index is that of its spread.
    const centerY = (rect.y + rect.height / 2) / getPageHeight(pane);
    scheduleOnUI(camera.jumpTo, { ...createZoom(pageIndex), centerY });
    showToast({
      message: getIntl().formatMessage(
        { id: 'reader.clip.added', defaultMessage: 'Clip added to page {pageNumber, number}.' },
        { pageNumber: pageIndex + 1 },
      ),
    });
  });
  useEffect(() => {
    if (pendingClip) addClip(pendingClip).catch(showErrorToast);
  }, [pendingClip]);
}
