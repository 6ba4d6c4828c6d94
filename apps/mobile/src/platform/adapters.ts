import type { ComponentType } from 'react';

import type { AudioRecorder } from './audioRecorder';
import type { FilePicker } from './filePicker';
import type { FileStore } from './fileStore';
import type { GameViewProps } from './gameView';
import type { AudioPlayer, AudioPlayerOptions, VideoViewProps } from './mediaPlayers';
import type { MediaProcessor } from './mediaProcessor';
import type { LocalNotifications } from './notifications';
import type { PdfInspector, PdfPageViewProps } from './pdf';
import type { Photos } from './photos';
import type { LoadPrintFonts } from './printFonts';
import type { QrScannerViewProps } from './qrScanner';
import type { SecureStore } from './secureStore';
import type { ShareFile } from './sharing';
import type { Speech } from './speech';
import type { Sqlite } from './sqlite';

/** Everything that only a device can provide. The entry point passes an implementation to `App`. */
export interface PlatformAdapters {
  files: FileStore;
  sqlite: Sqlite;
  createAudioPlayer: (options: AudioPlayerOptions) => AudioPlayer;
  VideoView: ComponentType<VideoViewProps>;
  speech: Speech;
  pdfInspector: PdfInspector;
  PdfPageView: ComponentType<PdfPageViewProps>;
  GameView: ComponentType<GameViewProps>;
  audioRecorder: AudioRecorder;
  filePicker: FilePicker;
  photos: Photos;
  notifications: LocalNotifications;
  mediaProcessor: MediaProcessor;
  QrScannerView: ComponentType<QrScannerViewProps>;
  secureStore: SecureStore;
  loadPrintFonts: LoadPrintFonts;
  shareFile: ShareFile;
  /** The model, such as "iPad Air", which identifies the session in the list of signed-in devices. */
  deviceName: string;
}
