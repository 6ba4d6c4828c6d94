import { defineMessage } from '@formatjs/intl';

import type { ToolDefinition } from './toolDefinition';

/** Handles no pointer, so each one navigates. */
export const handTool: ToolDefinition = {
  icon: 'tool-hand',
  label: defineMessage({ id: 'reader.tools.hand', defaultMessage: 'Hand' }),
  createHandler: () => ({}),
};
