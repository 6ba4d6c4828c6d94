import {
  ClipOp,
  ImageFormat,
  Skia,
  TextAlign,
  TextDirection,
  type SkCanvas,
  type SkParagraph,
  type SkTypeface,
} from '@shopify/react-native-skia';
import { clamp } from 'react-native-reanimated';

import { NOTE_COLOR, NOTE_METRICS } from '@/screens/reader/notes/noteLayout';
import type { Size } from '@/screens/reader/viewport/geometry';
import { palettes } from '@/theme';

// Every length in this file is in page units.

/** 300 pixels per inch on A4 paper. */
const PIXELS_PER_UNIT = 0.25;
const JPEG_QUALITY = 90;
/** Matches a text whose first letter is in one of Unicode's right-to-left blocks. */
const RIGHT_TO_LEFT_PATTERN = /^\P{L}*(?=\p{L})[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/u;

/** A note's text, shaped and broken into lines. The caller disposes `paragraph`. */
export interface NoteText {
  paragraph: SkParagraph;
  /** The card's width, including its padding. */
  width: number;
  lineCount: number;
  isTruncated: boolean;
}

interface ParagraphStyle {
  fontSize: number;
  lineHeight: number;
  color: string;
  maxLines?: number;
}

/** The caller disposes the paragraph. */
export type CreateParagraph = (text: string, width: number, style: ParagraphStyle) => SkParagraph;

export type LayOutText = (text: string, maxWidth: number, maxLineCount?: number) => NoteText;

export function getCardHeight(lineCount: number): number {
  return lineCount * NOTE_METRICS.lineHeight + 2 * NOTE_METRICS.padding;
}

/** Skia shapes every script and finds a font for each character, which pdf-lib cannot. */
export function createParagraphFactory(typefaces: SkTypeface[]): CreateParagraph {
  const fontProvider = Skia.TypefaceFontProvider.Make();
  const fontFamilies = typefaces.map((typeface, index) => {
    fontProvider.registerFont(typeface, `print-${index}`);
    return `print-${index}`;
  });
  return (text, width, { fontSize, lineHeight, color, maxLines }) => {
    const heightMultiplier = lineHeight / fontSize;
    const font = { fontFamilies, fontSize, heightMultiplier, halfLeading: true };
    const style = {
      textAlign: TextAlign.Start,
      textDirection: RIGHT_TO_LEFT_PATTERN.test(text) ? TextDirection.RTL : TextDirection.LTR,
      replaceTabCharacters: true,
      // The strut gives every line one height, whichever fonts it contains.
      strutStyle: { ...font, strutEnabled: true, forceStrutHeight: true },
      ...(maxLines && { maxLines, ellipsis: '…' }),
    };
    const paragraph = Skia.ParagraphBuilder.Make(style, fontProvider)
      .pushStyle({ ...font, color: Skia.Color(color) })
      .addText(text)
      .build();
    paragraph.layout(width);
    return paragraph;
  };
}

export function createTextLayout(createParagraph: CreateParagraph): LayOutText {
  const { fontSize, lineHeight, padding } = NOTE_METRICS;
  const style = { fontSize, lineHeight, color: palettes.light.text };
  return (text, maxWidth, maxLineCount = Infinity) => {
    const maxTextWidth = maxWidth - 2 * padding;
    const fullParagraph = createParagraph(text, maxTextWidth, style);
    const lineCount = fullParagraph.getLineMetrics().length;
    if (lineCount > maxLineCount) {
      fullParagraph.dispose();
      const paragraph = createParagraph(text, maxTextWidth, { ...style, maxLines: maxLineCount });
      return { paragraph, width: maxWidth, lineCount: maxLineCount, isTruncated: true };
    }
    // Right-to-left lines are aligned to the layout width, so it has to be the card's.
    const textWidth = clamp(Math.ceil(fullParagraph.getLongestLine()) + 1, 1, maxTextWidth);
    fullParagraph.layout(textWidth);
    return {
      paragraph: fullParagraph,
      width: textWidth + 2 * padding,
      lineCount,
      isTruncated: false,
    };
  };
}

/** Returns an encoded image of what `draw` paints on a transparent canvas of `size`. */
export function renderImage(size: Size, format: ImageFormat, draw: (canvas: SkCanvas) => void) {
  const width = Math.ceil(size.width * PIXELS_PER_UNIT);
  const height = Math.ceil(size.height * PIXELS_PER_UNIT);
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Surface.Make failed for width ${width} and height ${height}`);
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color('transparent'));
  canvas.scale(width / size.width, height / size.height);
  draw(canvas);
  const image = surface.makeImageSnapshot();
  const bytes = image.encodeToBytes(format, JPEG_QUALITY);
  image.dispose();
  surface.dispose();
  return bytes;
}

/** Returns a JPEG, which a PDF embeds without decoding, of the lines from `firstLineIndex` on. */
export function renderCard(paragraph: SkParagraph, size: Size, firstLineIndex: number): Uint8Array {
  const { lineHeight, padding } = NOTE_METRICS;
  // The lines before and after this card's own must not show in its padding.
  const offset = firstLineIndex * lineHeight;
  const top = offset > 0 ? padding : 0;
  const hasMoreLines = paragraph.getHeight() - offset > size.height;
  const bottom = hasMoreLines ? size.height - padding : size.height;
  return renderImage(size, ImageFormat.JPEG, (canvas) => {
    canvas.clear(Skia.Color(NOTE_COLOR));
    canvas.clipRect(
      { x: 0, y: top, width: size.width, height: bottom - top },
      ClipOp.Intersect,
      false,
    );
    paragraph.paint(canvas, padding, padding - offset);
  });
}
