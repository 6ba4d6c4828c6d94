import { useState } from 'react';

import { MenuSheet, type MenuItem } from '@/components/common/MenuSheet';
import { ImportSheet } from '@/components/library/ImportSheet';
import { useImportBatch } from '@/components/library/useImportBatch';
import { RecordAudioSheet } from '@/components/media/recording/RecordAudioSheet';
import { useIntl } from '@/hooks/common/useIntl';

/** The ways to add a handout or media to the library. The caller renders `sheets`. */
export function useImportActions(onImported: (collectionId: string | null) => void) {
  const { formatMessage } = useIntl();
  const { batch, startImport, closeBatch } = useImportBatch(onImported);
  const [openSheet, setOpenSheet] = useState<'mediaSources' | 'recorder' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const mediaSources: MenuItem[] = [
    {
      label: formatMessage({
        id: 'library.import.audioSource',
        defaultMessage: 'Audio from files',
      }),
      icon: 'musical-notes-outline',
      onPress: () => startImport('audio'),
    },
    {
      label: formatMessage({
        id: 'library.import.videoSource',
        defaultMessage: 'Video from gallery',
      }),
      icon: 'videocam-outline',
      onPress: () => startImport('video'),
    },
  ];

  return {
    importHandouts: (collectionId: string | null) => void startImport('handout', collectionId),
    importMedia: () => setOpenSheet('mediaSources'),
    recordAudio: () => setOpenSheet('recorder'),
    sheets: (
      <>
        {openSheet === 'mediaSources' && (
          <MenuSheet
            title={formatMessage({ id: 'library.import.media', defaultMessage: 'Import media' })}
            items={mediaSources}
            onClose={closeSheet}
          />
        )}
        {openSheet === 'recorder' && (
          <RecordAudioSheet onRecorded={() => onImported(null)} onClose={closeSheet} />
        )}
        {batch && <ImportSheet batch={batch} onClose={closeBatch} />}
      </>
    ),
  };
}
