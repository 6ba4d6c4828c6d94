import type { PdfInspector, PdfPageViewProps } from '@deskleaf/mobile/src/platform/pdf';
import { useEffect, useEffectEvent, useRef } from 'react';

import { drawPage, getPageSize, PasswordRequiredError, readPdf, type PdfDocument } from './pdfium';

const MAX_SIDE_PIXELS = 4096;

function getPageSizes(pdf: PdfDocument) {
  const length = pdf.pdfium.FPDF_GetPageCount(pdf.handle);
  return Array.from({ length }, (_, pageIndex) => getPageSize(pdf, pageIndex));
}

export const browserPdfInspector: PdfInspector = {
  async inspect(uri) {
    try {
      return { status: 'opened', pageSizes: await readPdf(uri, getPageSizes) };
    } catch (error) {
      return { status: error instanceof PasswordRequiredError ? 'passwordRequired' : 'unreadable' };
    }
  },

  async renderPage(uri, pageIndex, longSidePixels) {
    const canvas = document.createElement('canvas');
    const bounds = { width: longSidePixels, height: longSidePixels };
    await readPdf(uri, (pdf) => drawPage(pdf, pageIndex, bounds, canvas));
    return canvas.toDataURL('image/jpeg');
  },
};

export function BrowserPdfPageView(props: PdfPageViewProps) {
  const { uri, pageIndex, width, height } = props;
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const reportLoad = useEffectEvent(() => props.onLoad?.());
  const reportError = useEffectEvent((error: Error) => props.onError?.(error));

  useEffect(() => {
    let canvas = canvasRef.current;
    const scale = Math.min(devicePixelRatio, MAX_SIDE_PIXELS / Math.max(width, height));
    const bounds = { width: width * scale, height: height * scale };
    readPdf(uri, (pdf) => canvas && drawPage(pdf, pageIndex, bounds, canvas)).then(
      () => canvas && reportLoad(),
      (error: Error) => canvas && reportError(error),
    );
    return () => {
      canvas = null;
    };
  }, [uri, pageIndex, width, height]);

  return (
    <canvas
      ref={canvasRef}
      data-testid={`pdf-page-${pageIndex}`}
      style={{ width, height, objectFit: 'contain', background: 'white', pointerEvents: 'none' }}
    />
  );
}
