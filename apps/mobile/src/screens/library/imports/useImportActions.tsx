import { useState } from 'react';

import { MenuSheet, type MenuItem } from '@/components/common/MenuSheet';
import { ImportSheet } from '@/components/library/ImportSheet';
import { PhotoHandoutSheet } from '@/components/library/photos/PhotoHandoutSheet';
import { listPhotoActions } from '@/components/library/photos/photoSources';
import { useImportBatch } from '@/components/library/useImportBatch';
import { RecordAudioSheet } from '@/components/media/recording/RecordAudioSheet';
import { useIntl } from '@/hooks/common/useIntl';
import type { PhotoSource } from '@/platform/photos';

/** The ways to add a handout or media to the library. The caller renders `sheets`. */
export function useImportActions(onImported: (collectionId: string | null) => void) {
  const { formatMessage } = useIntl();
  const { batch, startImport, closeBatch } = useImportBatch(onImported);
  const [openSheet, setOpenSheet] = useState<'handoutSources' | 'mediaSources' | 'recorder' | null>(
    null,
  );
  const [collectionId, setCollectionId] = useState<string | null>(null);
  const [photoSource, setPhotoSource] = useState<PhotoSource | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const handoutSources: MenuItem[] = [
    {
      label: formatMessage({ id: 'library.import.pdfSource', defaultMessage: 'PDF from files' }),
      icon: 'document-text-outline',
      onPress: () => startImport('handout', collectionId),
    },
    ...listPhotoActions(setPhotoSource),
  ];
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
    importHandouts: (targetCollectionId: string | null) => {
      setCollectionId(targetCollectionId);
      setOpenSheet('handoutSources');
    },
    importMedia: () => setOpenSheet('mediaSources'),
    recordAudio: () => setOpenSheet('recorder'),
    sheets: (
      <>
        {openSheet === 'handoutSources' && (
          <MenuSheet
            title={formatMessage({
              id: 'library.import.handouts',
              defaultMessage: 'Import handouts',
            })}
            items={handoutSources}
            onClose={closeSheet}
          />
        )}
        {photoSource && (
          <PhotoHandoutSheet
            source={photoSource}
            collectionId={collectionId}
            submitLabel={formatMessage({ id: 'common.save', defaultMessage: 'Save' })}
            onImported={() => onImported(collectionId)}
            onClose={() => setPhotoSource(null)}
          />
        )}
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
