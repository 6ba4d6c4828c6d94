import { defineMessage } from '@formatjs/intl';

import { createBoxAtPoint } from '@/screens/reader/textBoxes/textBoxLayout';

import type { ToolContext, ToolDefinition, ToolHandler } from './toolDefinition';

function createTextBoxHandler({ textBoxes, toolSettings }: ToolContext): ToolHandler {
  return {
    onTap: (page, point) =>
      textBoxes.openDraft(
        page.pageIndex,
        createBoxAtPoint(point, page, toolSettings.getState().text),
      ),
  };
}

export const textBoxTool: ToolDefinition = {
  icon: 'tool-text',
  label: defineMessage({ id: 'reader.tools.textBox', defaultMessage: 'Text box' }),
  hint: defineMessage({
    id: 'reader.tools.textBoxHint',
    defaultMessage: 'Tap where you want to type.',
  }),
  createHandler: createTextBoxHandler,
};
