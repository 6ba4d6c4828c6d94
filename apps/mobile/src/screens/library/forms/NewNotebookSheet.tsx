import { LIMITS } from '@deskleaf/api-client';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { Button } from '@/components/common/Button';
import { ErrorBanner } from '@/components/common/ErrorBanner';
import { FormTextField } from '@/components/common/FormTextField';
import { OptionCards } from '@/components/common/OptionCards';
import { Sheet } from '@/components/common/Sheet';
import { Cover, CoverFrame } from '@/components/library/Cover';
import { getCoverColor, PaperArt } from '@/components/library/CoverArt';
import { PAPER_LABELS } from '@/components/library/describeItem';
import { insertNotebook, type NewNotebook } from '@/database/library/notebookRepository';
import { useAccount } from '@/hooks/common/useAccount';
import { useDiscardGuard } from '@/hooks/common/useDiscardGuard';
import { useGuardedMutation } from '@/hooks/common/useGuardedMutation';
import { useIntl } from '@/hooks/common/useIntl';
import { useLayout } from '@/hooks/common/useLayout';
import { getIntl } from '@/i18n/intl';
import { CollectionField } from '@/screens/library/collections/CollectionField';
import { spacing } from '@/theme';
import { createId } from '@/utils/common/createId';
import { pageCountField, titleField } from '@/utils/library/libraryFields';

import { CoverColorField } from './CoverColorField';

const PAPERS = ['ruled', 'squared'] as const;
const DEFAULT_PAGE_COUNT = '20';

const formSchema = z.object({
  title: titleField,
  paper: z.enum(PAPERS),
  pageCount: pageCountField,
  coverColor: z.string(),
  collectionId: z.string().nullable(),
});

function listPaperOptions() {
  return PAPERS.map((paper) => ({
    value: paper,
    label: getIntl().formatMessage(PAPER_LABELS[paper]),
    preview: (
      <CoverFrame width={54}>
        <PaperArt paper={paper} />
      </CoverFrame>
    ),
  }));
}

interface NewNotebookSheetProps {
  initialCollectionId?: string | null;
  onCreated?: (notebook: NewNotebook) => void;
  onClose: () => void;
}

export function NewNotebookSheet({
  initialCollectionId: collectionId = null,
  onCreated,
  onClose,
}: NewNotebookSheetProps) {
  const { formatMessage } = useIntl();
  const { database } = useAccount();
  const { isCompact, hasLargeText } = useLayout();
  const hasCoverPreview = !(isCompact && hasLargeText);
  const [id] = useState(createId);
  const { control, handleSubmit, formState } = useForm<
    z.input<typeof formSchema>,
    unknown,
    z.output<typeof formSchema>
  >({
    resolver: zodResolver(formSchema),
    defaultValues: {
      title: '',
      paper: 'ruled',
      pageCount: DEFAULT_PAGE_COUNT,
      coverColor: getCoverColor({ id }),
      collectionId,
    },
  });
  const [title, paper, coverColor] = useWatch({ control, name: ['title', 'paper', 'coverColor'] });
  const create = useGuardedMutation({
    mutationFn: (notebook: NewNotebook) =>
      database.runTransaction((transaction) => insertNotebook(transaction, notebook)),
    onSuccess(_result, notebook) {
      onClose();
      onCreated?.(notebook);
    },
  });
  const requestClose = useDiscardGuard(formState.isDirty, onClose);
  const submitForm = handleSubmit((values) => create.mutate({ ...values, id }));

  const footer = (
    <>
      <ErrorBanner error={create.error} />
      <Button
        label={formatMessage({ id: 'library.notebook.create', defaultMessage: 'Create notebook' })}
        isLoading={create.isPending}
        onPress={() => submitForm()}
      />
    </>
  );
  return (
    <Sheet
      title={formatMessage({ id: 'library.notebook.new', defaultMessage: 'New notebook' })}
      footer={footer}
      onClose={requestClose}
    >
      <View style={styles.summary}>
        {hasCoverPreview && (
          <Cover item={{ type: 'notebook', id, title, paper, coverColor }} width={120} />
        )}
        <View style={styles.fields}>
          <FormTextField
            control={control}
            name="title"
            label={formatMessage({ id: 'library.item.titleLabel', defaultMessage: 'Title' })}
            placeholder={formatMessage({
              id: 'library.notebook.titlePlaceholder',
              defaultMessage: 'Name your notebook',
            })}
            returnKeyType="done"
          />
          <FormTextField
            selectTextOnFocus
            control={control}
            name="pageCount"
            label={formatMessage(
              { id: 'library.notebook.pageCountLabel', defaultMessage: 'Pages (1–{max, number})' },
              { max: LIMITS.notebookMaxPages },
            )}
            inputMode="numeric"
          />
        </View>
      </View>
      <Controller
        control={control}
        name="coverColor"
        render={({ field: { value, onChange } }) => (
          <CoverColorField value={value} onChange={onChange} />
        )}
      />
      <Controller
        control={control}
        name="paper"
        render={({ field: { value, onChange } }) => (
          <OptionCards
            label={formatMessage({ id: 'library.notebook.paper', defaultMessage: 'Paper' })}
            options={listPaperOptions()}
            value={value}
            onChange={onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="collectionId"
        render={({ field: { value, onChange } }) => (
          <CollectionField tab="notebooks" collectionId={value} onChange={onChange} />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: spacing.md },
  fields: { flex: 1, gap: spacing.gap },
});
