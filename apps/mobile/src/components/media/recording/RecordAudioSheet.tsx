import { Button } from '@/components/common/Button';
import { ErrorBanner } from '@/components/common/ErrorBanner';
import { KeepAwake } from '@/components/common/KeepAwake';
import { PermissionBanner } from '@/components/common/PermissionBanner';
import { Sheet } from '@/components/common/Sheet';
import type { LibraryItem } from '@/database/library/libraryRepository';
import { isPermissionError } from '@/platform/permissions';
import { confirmAction, showToast } from '@/stores/common/overlayStore';

import { RecordingPanel } from './RecordingPanel';
import { RecordingReview } from './RecordingReview';
import { useRecorder } from './useRecorder';

const PERMISSION_MESSAGE =
  'Deskleaf needs the microphone to record your voice. It listens only while you record.';

const DISCARD_CONFIRMATION = {
  title: 'Discard this recording?',
  message: 'It has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep it',
  isDestructive: true,
};

interface RecordAudioSheetProps {
  submitLabel?: string;
  /** Receives the new media item, before `onClose`. */
  onRecorded?: (item: LibraryItem<'media'>) => void;
  onClose: () => void;
}

/** Records audio into the library's Media tab. */
export function RecordAudioSheet({ submitLabel, onRecorded, onClose }: RecordAudioSheetProps) {
  const { state, meter, startRecording, stopRecording, saveRecording } = useRecorder();

  async function requestClose() {
    const isUnsaved = state.phase === 'recording' || state.phase === 'unsaved';
    if (isUnsaved && !(await confirmAction(DISCARD_CONFIRMATION))) return;
    if (state.phase === 'saved') showToast({ message: 'The recording is in My Library, in Media' });
    onClose();
  }

  function renderContent() {
    if (state.phase === 'saved') {
      return (
        <RecordingReview
          item={state.item}
          submitLabel={submitLabel ?? 'Save'}
          onRecordAgain={() => void startRecording()}
          onSubmit={(item) => {
            onRecorded?.(item);
            onClose();
          }}
        />
      );
    }
    if (state.phase === 'unsaved') {
      return <Button label="Save again" onPress={() => void saveRecording(state.audio)} />;
    }
    return (
      <RecordingPanel
        {...meter}
        phase={state.phase}
        onStart={() => void startRecording()}
        onStop={() => void stopRecording()}
      />
    );
  }

  const error = 'error' in state ? state.error : undefined;
  return (
    <Sheet title="Record audio" onClose={() => void requestClose()}>
      {isPermissionError(error) ? (
        <PermissionBanner message={PERMISSION_MESSAGE} />
      ) : (
        <ErrorBanner error={error} />
      )}
      {renderContent()}
      {state.phase === 'recording' && <KeepAwake />}
    </Sheet>
  );
}
