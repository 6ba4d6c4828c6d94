import type { ReaderDocument } from '@/services/reader/document/readerDocument';
import type { InkTool } from '@/services/reader/toolSettings/toolSettings';

import { clipTool } from './clipTool';
import { eraserTool } from './eraser/eraserTool';
import { handTool } from './handTool';
import { highlighterTool, penTool } from './ink/inkTools';
import { lassoTool } from './lasso/lassoTool';
import { noteTool } from './noteTool';
import { pictureTool } from './pictureTool';
import { textBoxTool } from './textBoxTool';
import type { ToolContext, ToolHandler } from './toolDefinition';

/** In the order of the tool picker, which is also the drawing order of the live layers. */
export const TOOLS = {
  hand: handTool,
  pen: penTool,
  highlighter: highlighterTool,
  eraser: eraserTool,
  lasso: lassoTool,
  note: noteTool,
  text: textBoxTool,
  picture: pictureTool,
  clip: clipTool,
};

export type Tool = keyof typeof TOOLS;
export type ToolHandlers = Record<Tool, ToolHandler>;

export const TOOL_NAMES = Object.keys(TOOLS) as Tool[];

/** These are in the bar at every width. A narrow bar lists the rest under "Other tools". */
export const PRIMARY_TOOLS: Tool[] = ['hand', 'pen', 'highlighter', 'eraser', 'note'];

export function listAvailableTools(document: ReaderDocument): Tool[] {
  if (document.isReadOnly) return ['hand'];
  return TOOL_NAMES.filter((tool) => TOOLS[tool].isAvailable?.(document) ?? true);
}

export function createToolHandlers(context: ToolContext): ToolHandlers {
  const entries = TOOL_NAMES.map((tool) => [tool, TOOLS[tool].createHandler(context)]);
  return Object.fromEntries(entries) as ToolHandlers;
}

export function isInkTool(tool: Tool): tool is InkTool {
  return tool === 'pen' || tool === 'highlighter';
}
