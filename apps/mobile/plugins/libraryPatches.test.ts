// Native code is not compiled in CI, so these tests read the installed source of each library.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

const PDF_VIEW_JAVA = 'react-native-pdf/android/src/main/java/org/wonday/pdf/PdfView.java';
const PDF_VIEW_OBJC = 'react-native-pdf/ios/RNPDFPdf/RNPDFPdfView.mm';
const GESTURE_KOTLIN =
  'react-native-gesture-handler/android/src/main/java/com/swmansion/gesturehandler/core';
const POINTER_TRACKER_OBJC = 'react-native-gesture-handler/apple/RNGestureHandlerPointerTracker.m';

function readSource(path: string): string {
  return readFileSync(join(__dirname, '../../../node_modules', path), 'utf8');
}

/** Returns the block that follows the first `heading`, without comments and on one line. */
function readBlock(path: string, heading: string): string {
  const source = readSource(path).replace(/^\s*\/\/.*$/gm, '');
  const headingIndex = source.indexOf(heading);
  if (headingIndex < 0) throw new Error(`heading "${heading}" is not in ${path}`);
  const startIndex = source.indexOf('{', headingIndex);
  let endIndex = startIndex + 1;
  for (let depth = 1; depth > 0 && endIndex < source.length; endIndex += 1) {
    if (source[endIndex] === '{') depth += 1;
    if (source[endIndex] === '}') depth -= 1;
  }
  return source.slice(startIndex, endIndex).replace(/\s+/g, ' ');
}

describe('react-native-pdf on Android', () => {
  it('releases the document before the library would close it', () => {
    expect(readBlock(PDF_VIEW_JAVA, 'void recycle()')).toMatch(
      /releaseDocument\(this\); super\.recycle\(\)/,
    );
  });

  it('closes the document on the rendering thread, after the running render', () => {
    const path =
      'react-native-pdf/android/src/main/java/com/github/barteksc/pdfviewer/DocumentReleaser.java';

    expect(readBlock(path, 'void releaseDocument')).toMatch(
      /acquireUninterruptibly.*view\.pdfFile = null; handler\.post\(.*dispose/,
    );
  });

  it('never cancels a load', () => {
    expect(readBlock(PDF_VIEW_JAVA, 'void recycle()')).toMatch(
      /^\{ if \(loadingViews\.contains\(this\)\) return;/,
    );
  });

  it.each(['void loadComplete', 'void onError'])('runs the deferred work in %s', (heading) => {
    expect(readBlock(PDF_VIEW_JAVA, heading)).toContain('this.finishLoad()');
  });

  it('does not load the same path and page again', () => {
    expect(readBlock(PDF_VIEW_JAVA, 'void drawPdf()')).toMatch(
      /requestedKey\.equals\(this\.loadKey\)\) return;.*configurator\.load\(\)/,
    );
  });

  it('renders every 256 px tile of a 4096 px square page', () => {
    const [, tileLimit] = /CACHE_SIZE = (\d+)/.exec(readSource(PDF_VIEW_JAVA)) ?? [];

    expect(Number(tileLimit)).toBeGreaterThanOrEqual((4096 / 256 + 1) ** 2);
  });
});

describe('react-native-pdf on iOS', () => {
  const readFitBlock = () => readBlock(PDF_VIEW_OBJC, '[changedProps containsObject:@"fitPolicy"]');

  it('sets scaleFactor after its limits', () => {
    expect(readFitBlock()).toMatch(/_pdfView\.scaleFactor = [^;]+; \}$/);
  });

  it('fits a single page when the page changes', () => {
    expect(readSource(PDF_VIEW_OBJC)).toMatch(/"fitPolicy".*_singlePage && .*@"page"/);
  });

  it('compares the path by value', () => {
    expect(readBlock(PDF_VIEW_OBJC, '(void)updateProps:')).toContain(
      'previousProps.path != newProps.path',
    );
  });
});

describe('react-native-gesture-handler', () => {
  it('removes only the cancelled touches on iOS', () => {
    expect(readBlock(POINTER_TRACKER_OBJC, '(void)touchesCancelled:')).toMatch(
      /touches\.count < _trackedPointersCount\) \{ \[self removeTouches:touches [^}]+return; \}/,
    );
  });

  it('reports coalesced touches on iOS', () => {
    expect(readBlock(POINTER_TRACKER_OBJC, '(void)touchesMoved:')).toContain(
      '[@"samples"] = [self extractSamplesForTouch:touch',
    );
    expect(readBlock(POINTER_TRACKER_OBJC, 'extractSamplesForTouch:')).toContain(
      'coalescedTouchesForTouch:touch',
    );
  });

  it('reports historical samples on Android', () => {
    const path = `${GESTURE_KOTLIN}/GestureHandler.kt`;

    expect(readBlock(path, 'fun dispatchTouchMoveEvent')).toContain('createSamples(event, i)');
    expect(readBlock(path, 'fun createSamples')).toContain('0 until event.historySize');
    expect(readBlock(path, 'fun addChangedPointer')).toContain('putArray("samples", samples)');
  });

  it("reads the pressure of the stylus's pointer on Android", () => {
    expect(readBlock(`${GESTURE_KOTLIN}/PanGestureHandler.kt`, 'fun onHandle')).toContain(
      'StylusData.fromEvent(event, pointerIndex)',
    );
    expect(readBlock(`${GESTURE_KOTLIN}/StylusData.kt`, 'fun fromEvent')).toContain(
      'getPressure(pointerIndex)',
    );
  });
});

it("shuts expo-speech's engine down with the module instead of the activity", () => {
  const path = 'expo-speech/android/src/main/java/expo/modules/speech/SpeechModule.kt';

  expect(readBlock(path, 'OnActivityDestroys')).not.toContain('shutdown');
  expect(readBlock(path, 'OnDestroy')).toContain('shutdown');
});
