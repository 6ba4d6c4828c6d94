import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import type { LibraryItem } from '@/database/library/libraryRepository';
import { useAccount } from '@/hooks/common/useAccount';
import { useIntl } from '@/hooks/common/useIntl';
import type { RecordedAudio, Recording } from '@/platform/audioRecorder';
import { assertSpaceAvailable } from '@/services/common/downloadFile';
import { importRecording } from '@/services/library/imports/importFile';
import { formatDate } from '@/utils/common/dateFormats';

const MAX_DURATION_SEC = 60 * 60;
const STATUS_INTERVAL_MS = 100;
const LEVEL_COUNT = 40;

const SILENT_METER = { durationSec: 0, levels: Array<number>(LEVEL_COUNT).fill(0) };

type RecorderState =
  | { phase: 'idle'; error?: unknown }
  | { phase: 'busy' }
  | { phase: 'recording'; recording: Recording }
  | { phase: 'unsaved'; audio: RecordedAudio; error: unknown }
  | { phase: 'saved'; item: LibraryItem<'media'> };

/** Holds the microphone for one component, and releases it when the component unmounts. */
function useMicrophone() {
  const { adapters } = useAccount();
  const [microphone] = useState(() => {
    let activeRecording: Recording | null = null;
    let isReleased = false;

    function stopActiveRecording() {
      const recording = activeRecording;
      activeRecording = null;
      return recording?.stop();
    }

    async function discardRecording() {
      const audio = await stopActiveRecording()?.catch(() => undefined);
      if (audio) adapters.filePicker.releaseTemporaryFile(audio.uri);
    }

    return {
      stop: stopActiveRecording,
      async start() {
        const recording = await adapters.audioRecorder.start();
        activeRecording = recording;
        // The component can unmount while the permission prompt is open.
        if (isReleased) await discardRecording();
        return recording;
      },
      hold() {
        isReleased = false;
        return () => {
          isReleased = true;
          void discardRecording();
        };
      },
    };
  });
  useEffect(() => microphone.hold(), [microphone]);
  return microphone;
}

/** Records audio and stores it as a media item as soon as the recording stops. */
export function useRecorder() {
  const { formatMessage } = useIntl();
  const account = useAccount();
  const microphone = useMicrophone();
  const [state, setState] = useState<RecorderState>({ phase: 'idle' });
  const [meter, setMeter] = useState(SILENT_METER);

  async function startRecording() {
    setState({ phase: 'busy' });
    setMeter(SILENT_METER);
    // Whatever is playing stops before the audio session changes to recording.
    account.playback.focus.acquire(() => undefined)();
    try {
      await assertSpaceAvailable(account, 0);
      setState({ phase: 'recording', recording: await microphone.start() });
    } catch (error) {
      setState({ phase: 'idle', error });
    }
  }

  async function saveRecording(audio: RecordedAudio) {
    setState({ phase: 'busy' });
    try {
      const title = formatMessage(
        { id: 'media.recorder.defaultTitle', defaultMessage: 'Recording {date}' },
        { date: formatDate(Date.now(), 'shortDayAndTime') },
      );
      setState({ phase: 'saved', item: await importRecording(account, audio, title) });
    } catch (error) {
      setState({ phase: 'unsaved', audio, error });
    }
  }

  async function stopRecording() {
    const stopping = microphone.stop();
    if (!stopping) return;
    setState({ phase: 'busy' });
    await stopping.then(saveRecording, (error: unknown) => setState({ phase: 'idle', error }));
  }

  const finishRecording = useEffectEvent(() => void stopRecording());
  const recording = state.phase === 'recording' ? state.recording : null;
  useEffect(() => {
    if (!recording) return;
    const releaseFocus = account.playback.focus.acquire(() => finishRecording());
    // The system can end a background app, and a recording that was never stopped is unreadable.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') finishRecording();
    });
    const timer = setInterval(() => {
      const { durationSec, level, isInterrupted } = recording.getStatus();
      setMeter(({ levels }) => ({ durationSec, levels: [...levels.slice(1), level] }));
      if (isInterrupted || durationSec >= MAX_DURATION_SEC) finishRecording();
    }, STATUS_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      subscription.remove();
      releaseFocus();
    };
  }, [account, recording]);

  return { state, meter, startRecording, stopRecording, saveRecording };
}
