import { defineMessage } from '@formatjs/intl';

import { AddPictureSheet, PictureSources } from '@/screens/reader/objects/AddPictureSheet';

import type { ToolContext, ToolDefinition, ToolHandler, ToolOptionsProps } from './toolDefinition';

function createPictureHandler(context: ToolContext): ToolHandler {
  const { setOverlay } = context;
  return {
    onTap: ({ pageIndex }, point) =>
      setOverlay(
        <AddPictureSheet
          pane={context}
          pageIndex={pageIndex}
          center={point}
          onClose={() => setOverlay(null)}
        />,
      ),
  };
}

/** Adds a picture without a tap on the page, which a screen reader cannot aim. */
function PictureOptions({ pane, onClose }: ToolOptionsProps) {
  return <PictureSources pane={pane} pageIndex={pane.getPageIndex()} onClose={onClose} />;
}

export const pictureTool: ToolDefinition = {
  icon: 'tool-picture',
  label: defineMessage({ id: 'reader.picture.label', defaultMessage: 'Picture' }),
  hint: defineMessage({
    id: 'reader.picture.hint',
    defaultMessage: 'Tap the page to add a picture.',
  }),
  Options: PictureOptions,
  isAvailable: ({ source }) => source.kind === 'paper',
  createHandler: createPictureHandler,
};
