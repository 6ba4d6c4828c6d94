import { Button } from '@/components/common/Button';
import { ErrorBanner } from '@/components/common/ErrorBanner';
import { KeepAwake } from '@/components/common/KeepAwake';
import { PermissionBanner } from '@/components/common/PermissionBanner';
import { Sheet } from '@/components/common/Sheet';
import type { LibraryItem } from '@/database/library/libraryRepository';
import { useIntl } from '@/hooks/common/useIntl';
import { getIntl } from '@/i18n/intl';
import { isPermissionError } from '@/platform/permissions';
import { confirmAction, showToast } from '@/stores/common/overlayStore';

import { RecordingPanel } from './RecordingPanel';
import { RecordingReview } from './RecordingReview';
import { useRecorder } from './useRecorder';

function confirmDiscard(): Promise<boolean> {
  const { formatMessage } = getIntl();
  return confirmAction({
    title: formatMessage({
      id: 'media.recorder.discardTitle',
      defaultMessage: 'Discard this recording?',
    }),
    message: formatMessage({
      id: 'media.recorder.discardMessage',
      defaultMessage: 'It has not been saved.',
    }),
    confirmLabel: formatMessage({ id: 'common.discard', defaultMessage: 'Discard' }),
    cancelLabel: formatMessage({ id: 'media.recorder.keep', defaultMessage: 'Keep it' }),
    isDestructive: true,
  });
}

interface RecordAudioSheetProps {
  submitLabel?: string;
  /** Receives the new media item, before `onClose`. */
  onRecorded?: (item: LibraryItem<'media'>) => void;
  onClose: () => void;
}

/** Records audio into the library's Media tab. */
export function RecordAudioSheet({ submitLabel, onRecorded, onClose }: RecordAudioSheetProps) {
  const { formatMessage } = useIntl();
  const { state, meter, startRecording, stopRecording, saveRecording } = useRecorder();

  async function requestClose() {
    const isUnsaved = state.phase === 'recording' || state.phase === 'unsaved';
    if (isUnsaved && !(await confirmDiscard())) return;
    if (state.phase === 'saved')
      showToast({
        message: formatMessage({
          id: 'media.recorder.savedToast',
          defaultMessage: 'The recording is in My Library, in Media',
        }),
      });
    onClose();
  }

  function renderContent() {
    if (state.phase === 'saved') {
      return (
        <RecordingReview
          item={state.item}
          submitLabel={submitLabel ?? formatMessage({ id: 'common.save', defaultMessage: 'Save' })}
          onRecordAgain={() => void startRecording()}
          onSubmit={(item) => {
            onRecorded?.(item);
            onClose();
          }}
        />
      );
    }
    if (state.phase === 'unsaved') {
      return (
        <Button
          label={formatMessage({ id: 'media.recorder.saveAgain', defaultMessage: 'Save again' })}
          onPress={() => void saveRecording(state.audio)}
        />
      );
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
    <Sheet
      title={formatMessage({ id: 'media.recorder.title', defaultMessage: 'Record audio' })}
      onClose={() => void requestClose()}
    >
      {isPermissionError(error) ? (
        <PermissionBanner
          message={formatMessage({
            id: 'media.recorder.permission',
            defaultMessage:
              'Deskleaf needs the microphone to record your voice. It listens only while you record.',
          })}
        />
      ) : (
        <ErrorBanner error={error} />
      )}
      {renderContent()}
      {state.phase === 'recording' && <KeepAwake />}
    </Sheet>
  );
}
