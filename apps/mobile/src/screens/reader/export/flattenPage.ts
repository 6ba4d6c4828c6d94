/* eslint-disable deskleaf/no-bare-text -- The capitalised strings are PDF name objects. */

import {
  AnnotationFlags,
  drawObject,
  PDFArray,
  PDFDict,
  PDFName,
  PDFNumber,
  PDFPageEmbedder,
  PDFStream,
  type PDFPage,
} from '@cantoo/pdf-lib';

import { drawTransformed, getVisibleEdges, transformRect, type Matrix } from './pageSpace';

const IDENTITY: Matrix = [1, 0, 0, 1, 0, 0];
/** The kinds of PDF annotation that can paint an opaque area. */
const OPAQUE_SUBTYPES = [
  'Widget',
  'FreeText',
  'Square',
  'Circle',
  'Polygon',
  'PolyLine',
  'Line',
  'Ink',
  'Stamp',
  'Watermark',
].map((subtype) => PDFName.of(subtype));

/** Moves the content into a form XObject, which no transformation or clipping path can outlast. */
async function isolateContent(page: PDFPage): Promise<void> {
  const { context } = page.doc;
  if (!page.node.Contents()) return;
  const embedder = await PDFPageEmbedder.for(page.node, getVisibleEdges(page), IDENTITY);
  const Content = await embedder.embedIntoContext(context);
  page.node.set(PDFName.Contents, context.obj([]));
  page.node.set(PDFName.Resources, context.obj({ XObject: { Content }, Font: {}, ExtGState: {} }));
  drawTransformed(page, IDENTITY, [drawObject('Content')]);
}

/** Returns the normal appearance, which for a check box depends on its state. */
function findAppearance(annotation: PDFDict): PDFStream | undefined {
  const normal = annotation.lookupMaybe(PDFName.of('AP'), PDFDict)?.lookup(PDFName.of('N'));
  const state = annotation.lookupMaybe(PDFName.of('AS'), PDFName);
  const appearance = normal instanceof PDFDict && state ? normal.lookup(state) : normal;
  return appearance instanceof PDFStream ? appearance : undefined;
}

/** Fits the appearance to the annotation's rectangle, as ISO 32000-1, 12.5.5 specifies. */
function drawAppearance(page: PDFPage, annotation: PDFDict, appearance: PDFStream): void {
  const { dict } = appearance;
  const matrix = dict.lookupMaybe(PDFName.of('Matrix'), PDFArray);
  const source = transformRect(
    IDENTITY.map((value, index) => matrix?.lookup(index, PDFNumber).asNumber() ?? value) as Matrix,
    dict.lookup(PDFName.of('BBox'), PDFArray).asRectangle(),
  );
  if (source.width === 0 || source.height === 0) return;
  const target = transformRect(
    IDENTITY,
    annotation.lookup(PDFName.of('Rect'), PDFArray).asRectangle(),
  );
  const [scaleX, scaleY] = [target.width / source.width, target.height / source.height];
  // An appearance may omit the subtype, but an XObject may not.
  dict.set(PDFName.of('Subtype'), PDFName.of('Form'));
  const { context } = page.doc;
  const ref = context.getObjectRef(appearance) ?? context.register(appearance);
  drawTransformed(
    page,
    [scaleX, 0, 0, scaleY, target.x - source.x * scaleX, target.y - source.y * scaleY],
    [drawObject(page.node.newXObject('Appearance', ref))],
  );
}

function flattenAnnotation(page: PDFPage, annotation: PDFDict): void {
  const subtype = annotation.lookupMaybe(PDFName.of('Subtype'), PDFName);
  const flags = annotation.lookupMaybe(PDFName.of('F'), PDFNumber)?.asNumber() ?? 0;
  const isHidden = flags & (AnnotationFlags.Hidden | AnnotationFlags.NoView);
  if (!subtype || !OPAQUE_SUBTYPES.includes(subtype) || isHidden) return;
  const appearance = findAppearance(annotation);
  if (appearance) {
    drawAppearance(page, annotation, appearance);
    // Hidden and not removed, so that the form's field tree and values stay valid.
    annotation.set(PDFName.of('F'), PDFNumber.of(flags | AnnotationFlags.Hidden));
  } else {
    // The viewer generates the appearance, which is transparent without these fill colours.
    annotation.lookupMaybe(PDFName.of('MK'), PDFDict)?.delete(PDFName.of('BG'));
    annotation.delete(PDFName.of('IC'));
  }
}

/**
 * Makes `page` a fixed background for the content that is appended next. Viewers draw form fields
 * and other PDF annotations over all content, so those become content too. A malformed part, which
 * viewers tolerate and pdf-lib rejects, is left unchanged.
 */
export async function flattenPage(page: PDFPage): Promise<void> {
  const reportError = (error: unknown) =>
    console.warn(`Flattening page ${page.ref.tag} failed`, error);
  await isolateContent(page).catch(reportError);
  for (const entry of page.node.Annots()?.asArray() ?? []) {
    try {
      flattenAnnotation(page, page.doc.context.lookup(entry, PDFDict));
    } catch (error) {
      reportError(error);
    }
  }
}
