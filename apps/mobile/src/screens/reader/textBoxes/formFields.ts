/* eslint-disable deskleaf/no-bare-text -- The capitalised strings are PDF name objects. */

import {
  AcroFieldFlags,
  AcroTextFlags,
  AnnotationFlags,
  ParseSpeeds,
  PDFAcroText,
  PDFDict,
  PDFDocument,
  PDFHexString,
  PDFName,
  PDFString,
  PDFWidgetAnnotation,
  type PDFObject,
  type PDFPage,
} from '@cantoo/pdf-lib';
import { attempt } from 'es-toolkit';

import { PAGE_WIDTH_UNITS } from '@/database/schema/annotations';
import { getPageSpace, invertMatrix, transformRect } from '@/screens/reader/export/pageSpace';
import {
  doRectsIntersect,
  getPageHeightUnits,
  type Rect,
} from '@/screens/reader/viewport/geometry';

export interface FormField {
  /** In page units. */
  rect: Rect;
  /** The description that the form gives, or else the field's name. */
  name: string;
  isMultiline: boolean;
}

function readTextField(page: PDFPage, entry: PDFObject): FormField | null {
  const { context } = page.doc;
  const dict = context.lookup(entry, PDFDict);
  if (dict.lookup(PDFName.of('Subtype')) !== PDFName.of('Widget')) return null;
  const widget = PDFWidgetAnnotation.fromDict(dict);
  const field = PDFAcroText.fromDict(dict, context.nextRef());
  const readAttribute = (name: string) =>
    context.lookup(field.getInheritableAttribute(PDFName.of(name)));
  if (readAttribute('FT') !== PDFName.of('Tx') || field.hasFlag(AcroFieldFlags.ReadOnly))
    return null;
  if (widget.hasFlag(AnnotationFlags.Hidden | AnnotationFlags.NoView)) return null;
  const rect = transformRect(invertMatrix(getPageSpace(page).matrix), widget.getRectangle());
  if (!(rect.width >= 1 && rect.height >= 1)) return null;
  const name = readAttribute('TU') ?? readAttribute('T');
  return {
    rect,
    name: name instanceof PDFString || name instanceof PDFHexString ? name.decodeText() : '',
    isMultiline: field.hasFlag(AcroTextFlags.Multiline),
  };
}

function listPageFields(page: PDFPage): FormField[] {
  const { size } = getPageSpace(page);
  const pageRect = { x: 0, y: 0, width: PAGE_WIDTH_UNITS, height: getPageHeightUnits(size) };
  return (page.node.Annots()?.asArray() ?? [])
    .map((entry) => attempt(() => readTextField(page, entry))[1])
    .filter((field) => field !== null)
    .filter(({ rect }) => doRectsIntersect(rect, pageRect));
}

/** Returns each page's visible, writable text fields. It skips a field that is malformed. */
export async function listFormFields(bytes: Uint8Array): Promise<FormField[][]> {
  // The empty password opens a PDF that has only an owner password. The slow speed yields often.
  const options = { password: '', updateMetadata: false, parseSpeed: ParseSpeeds.Slow };
  return (await PDFDocument.load(bytes, options)).getPages().map(listPageFields);
}
