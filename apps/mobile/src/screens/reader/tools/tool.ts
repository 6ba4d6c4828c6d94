import type { InkTool } from '@/stores/reader/readerToolStore';

import { eraserTool } from './eraserTool';
import { handTool } from './handTool';
import { highlighterTool, penTool } from './ink/inkTools';
import { noteTool } from './noteTool';
import type { ToolContext, ToolHandler } from './toolDefinition';

/** In the order of the tool picker, which is also the drawing order of the live layers. */
export const TOOLS = {
  hand: handTool,
  pen: penTool,
  highlighter: highlighterTool,
  eraser: eraserTool,
  note: noteTool,
};

export type Tool = keyof typeof TOOLS;
export type ToolHandlers = Record<Tool, ToolHandler>;

export const TOOL_NAMES = Object.keys(TOOLS) as Tool[];

export function createToolHandlers(context: ToolContext): ToolHandlers {
  const entries = TOOL_NAMES.map((tool) => [tool, TOOLS[tool].createHandler(context)]);
  return Object.fromEntries(entries) as ToolHandlers;
}

export function isInkTool(tool: Tool): tool is InkTool {
  return tool === 'pen' || tool === 'highlighter';
}
