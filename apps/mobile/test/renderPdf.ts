const OPAQUE_WHITE = 0xffffffff;
const FPDF_ANNOT = 0x01;
const FPDF_REVERSE_BYTE_ORDER = 0x10;
const BITMAP_WIDTH = 1000;

function readPageText(pdfium, page) {
  const textPage = pdfium.FPDFText_LoadPage(page);
  const codePoints = Array.from({ length: pdfium.FPDFText_CountChars(textPage) }, (_, index) =>
    pdfium.FPDFText_GetUnicode(textPage, index),
  );
  return String.fromCodePoint(...codePoints);
}

/** Renders a page with PDFium, as a viewer shows it: cropped, rotated and with its annotations. */
export async function renderPdfPage(bytes: Uint8Array, pageIndex = 0) {
  const pdfium = await globalThis.loadPdfium();
  const pointer = pdfium.pdfium.wasmExports.malloc(bytes.length);
  pdfium.pdfium.HEAPU8.set(bytes, pointer);
  const document = pdfium.FPDF_LoadMemDocument(pointer, bytes.length, '');
  const page = pdfium.FPDF_LoadPage(document, pageIndex);
  if (!page) throw new Error(`PDFium cannot load pageIndex ${pageIndex}`);
  const aspectRatio = pdfium.FPDF_GetPageWidthF(page) / pdfium.FPDF_GetPageHeightF(page);
  const [width, height] = [BITMAP_WIDTH, Math.round(BITMAP_WIDTH / aspectRatio)];
  const bitmap = pdfium.FPDFBitmap_Create(width, height, 1);
  pdfium.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, OPAQUE_WHITE);
  const flags = FPDF_ANNOT | FPDF_REVERSE_BYTE_ORDER;
  pdfium.FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, 0, flags);
  // PDFium draws form fields only in a form-fill environment.
  const formInfo = pdfium.PDFiumExt_OpenFormFillInfo();
  const form = pdfium.PDFiumExt_InitFormFillEnvironment(document, formInfo);
  pdfium.FORM_OnAfterLoadPage(page, form);
  pdfium.FPDF_FFLDraw(form, bitmap, page, 0, 0, width, height, 0, flags);
  pdfium.FORM_OnBeforeClosePage(page, form);
  pdfium.PDFiumExt_ExitFormFillEnvironment(form);
  pdfium.PDFiumExt_CloseFormFillInfo(formInfo);
  const start = pdfium.FPDFBitmap_GetBuffer(bitmap);
  const pixels = pdfium.pdfium.HEAPU8.slice(start, start + 4 * width * height);
  const rendering = { width, height, pixels, text: readPageText(pdfium, page) };
  pdfium.FPDFBitmap_Destroy(bitmap);
  pdfium.FPDF_CloseDocument(document);
  return rendering;
}
