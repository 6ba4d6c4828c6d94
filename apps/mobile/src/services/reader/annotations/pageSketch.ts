import { range } from 'es-toolkit';

import {
  isStroke,
  type Annotation,
  type AnnotationContent,
  type Stroke,
  type TextBox,
} from '@/database/schema/annotations';

/** In page units: about one pixel of a thumbnail. */
const MIN_SEGMENT_LENGTH = 50;
const TEXT_LINE_HEIGHT_RATIO = 1.3;
const CHARACTER_WIDTH_RATIO = 0.5;
const MAX_TEXT_LINE_COUNT = 60;

export interface SketchPath extends Pick<Stroke, 'color' | 'width'> {
  kind: Stroke['kind'] | 'text';
  /** SVG path data in page units. */
  data: string;
}

export type SketchObject = Exclude<AnnotationContent, Stroke | TextBox>;

/** A page's annotations, reduced to what a thumbnail can show. */
export interface PageSketch {
  /** One for each kind, colour and width, with the highlighter's first. */
  paths: SketchPath[];
  objects: SketchObject[];
}

function traceStroke({ points }: Stroke): string {
  let data = `M${points[0]} ${points[1]}l`;
  let [deltaX, deltaY] = [0, 0];
  for (let index = 3; index < points.length; index += 3) {
    deltaX += points[index] ?? 0;
    deltaY += points[index + 1] ?? 0;
    if (Math.hypot(deltaX, deltaY) < MIN_SEGMENT_LENGTH) continue;
    data += `${deltaX} ${deltaY} `;
    deltaX = deltaY = 0;
  }
  return `${data}${deltaX} ${deltaY}`;
}

/** Text is illegible at this size, so each line is a bar of about its length. */
function traceText({ x, y, width, fontSize, text }: TextBox): string {
  const lineWidths = text.split('\n').flatMap((paragraph) => {
    const length = Math.max(1, paragraph.length * fontSize * CHARACTER_WIDTH_RATIO);
    const lineCount = Math.min(Math.ceil(length / width), MAX_TEXT_LINE_COUNT);
    return range(lineCount).map((index) => Math.min(width, length - index * width));
  });
  const lineHeight = fontSize * TEXT_LINE_HEIGHT_RATIO;
  return lineWidths
    .slice(0, MAX_TEXT_LINE_COUNT)
    .map((length, index) => `M${x} ${Math.round(y + (index + 0.5) * lineHeight)}h${length}`)
    .join('');
}

export function createPageSketch(annotations: Annotation[]): PageSketch {
  const pathsByStyle = new Map<string, SketchPath>();
  const objects: SketchObject[] = [];

  function addPath({ kind, color, width }: Omit<SketchPath, 'data'>, data: string): void {
    const key = `${kind} ${color} ${width}`;
    pathsByStyle.set(key, { kind, color, width, data: (pathsByStyle.get(key)?.data ?? '') + data });
  }

  for (const { content } of annotations) {
    if (isStroke(content)) addPath(content, traceStroke(content));
    else if (content.kind !== 'text') objects.push(content);
    else addPath({ ...content, width: content.fontSize / 2 }, traceText(content));
  }
  const getLayer = ({ kind }: SketchPath) => (kind === 'highlighter' ? 0 : 1);
  const paths = [...pathsByStyle.values()].sort((a, b) => getLayer(a) - getLayer(b));
  return { paths, objects };
}
