import type { MessageDescriptor } from '@formatjs/intl';
import type { SkCanvas, SkPicture } from '@shopify/react-native-skia';
import type { ComponentType, ReactNode } from 'react';

import type { IconName } from '@/components/common/Icon';
import type { ClipSelectionStore } from '@/screens/reader/clips/clipSelection';
import type { AnnotationEditor } from '@/screens/reader/editing/annotationEditor';
import type { RulerState } from '@/screens/reader/ruler/rulerState';
import type { TextBoxSession } from '@/screens/reader/textBoxes/textBoxSession';
import type { PageLayout, Point, Rect } from '@/screens/reader/viewport/geometry';
import type { PointerSample } from '@/screens/reader/viewport/pointerTracker';
import type { ReaderDocument, ReaderItemType } from '@/services/reader/document/readerDocument';
import type {
  InkSettings,
  InkTool,
  ToolSettingsStore,
} from '@/services/reader/toolSettings/toolSettings';

import type { Inks } from './useInks';

// Every position in this file is in page units.

/**
 * A function that runs on the UI thread. The tag makes the lint rule check each implementation.
 * @worklet
 */
type Worklet<Args extends unknown[]> = (...args: Args) => void;

export interface DragStart {
  pageIndex: number;
  pageHeight: number;
  point: Point;
  /** `point` in the viewport, in points. */
  viewportPoint: Point;
  isStylus: boolean;
  /** The size of one point on screen at the current zoom. */
  unitsPerPoint: number;
  inks: Record<InkTool, InkSettings>;
}

/** Receives one pointer at a time: `start`, any number of `move` calls, then `end` or `cancel`. */
export interface DragHandler {
  start: Worklet<[start: DragStart]>;
  /** Until `isConfirmed`, the pointer may be the first finger of a pinch, so store nothing. */
  move: Worklet<[samples: PointerSample[], isConfirmed: boolean]>;
  end: Worklet<[]>;
  cancel: Worklet<[]>;
  /** Receives a stylus's pressure, between 0 and 1, when it arrives without a sample. */
  setPressure?: Worklet<[pressure: number | undefined]>;
}

export interface LivePage {
  /** In points, in the viewport. */
  rect: Rect;
  /** The selected strokes, which the page's stored ink leaves out. */
  selectedInk?: SkPicture;
  /** Somebody else's strokes, which the page's stored ink includes. */
  baseInk?: SkPicture;
}

/** What a tool shows above a page's stored ink, also while another tool is selected. */
export interface LiveLayer {
  /** The shared values that `draw` reads. Reanimated does not find those in its closure. */
  dependencies: unknown[];
  draw: Worklet<[canvas: SkCanvas, pageIndex: number, page: LivePage]>;
}

export interface ToolHandler {
  /** Without it, a drag pans or turns the page. */
  drag?: DragHandler;
  liveLayer?: LiveLayer;
  /** Runs on the JavaScript thread for a pointer that `drag` did not get. It disables double-tap zoom. */
  onTap?: (page: PageLayout, point: Point) => void;
}

/** The item that one pane shows. */
export interface PaneContext {
  editor: AnnotationEditor;
  itemType: ReaderItemType;
  itemId: string;
  ruler: RulerState;
  clipSelection: ClipSelectionStore;
  toolSettings: ToolSettingsStore;
  textBoxes: TextBoxSession;
  /** The document is replaced when its pages change. */
  getDocument: () => ReaderDocument;
  getPageIndex: () => number;
}

/** Available on the JavaScript thread only: a worklet reaches it through `scheduleOnRN`. */
export interface ToolContext extends PaneContext {
  /** Renders a sheet or controls above the viewport, in place of the previous ones. */
  setOverlay: (overlay: ReactNode) => void;
}

export interface ToolOptionsProps {
  /** The active pane. */
  pane: PaneContext;
  inks: Inks;
  onClose: () => void;
}

export interface ToolDefinition {
  icon: IconName;
  label: MessageDescriptor;
  /** Shown in a toast when the tool is selected. */
  hint?: MessageDescriptor;
  /** The content of the sheet that opens from the options button, or from the selected tool. */
  Options?: ComponentType<ToolOptionsProps>;
  /** Without it, the tool is offered for every writable document. */
  isAvailable?: (document: ReaderDocument) => boolean;
  /** Called once per viewport. State that worklets write goes in `makeMutable` values. */
  createHandler: (context: ToolContext) => ToolHandler;
}
