import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { ErrorBanner } from '@/components/common/ErrorBanner';
import { Sheet } from '@/components/common/Sheet';
import { Cover } from '@/components/library/Cover';
import { getCoverColor } from '@/components/library/CoverArt';
import type { LibraryItem } from '@/database/library/libraryRepository';
import { setCoverColor } from '@/database/library/notebookRepository';
import { useAccount } from '@/hooks/common/useAccount';
import { useGuardedMutation } from '@/hooks/common/useGuardedMutation';
import { useIntl } from '@/hooks/common/useIntl';

import { CoverColorField } from './CoverColorField';

interface CoverColorSheetProps {
  notebook: LibraryItem<'notebook'>;
  onClose: () => void;
}

export function CoverColorSheet({ notebook, onClose }: CoverColorSheetProps) {
  const { formatMessage } = useIntl();
  const { database } = useAccount();
  const [coverColor, selectColor] = useState(getCoverColor(notebook));
  const save = useGuardedMutation({
    mutationFn: () => setCoverColor(database, notebook.id, coverColor),
    onSuccess: onClose,
  });
  const footer = (
    <>
      <ErrorBanner error={save.error} />
      <Button
        label={formatMessage({ id: 'common.save', defaultMessage: 'Save' })}
        isLoading={save.isPending}
        onPress={() => save.mutate()}
      />
    </>
  );
  return (
    <Sheet
      title={formatMessage({ id: 'library.cover.color', defaultMessage: 'Cover colour' })}
      footer={footer}
      onClose={onClose}
    >
      <View style={styles.preview}>
        <Cover item={{ ...notebook, coverColor }} width={120} />
      </View>
      <CoverColorField value={coverColor} onChange={selectColor} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center' },
});
