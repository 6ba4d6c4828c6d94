import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/common/Button';
import { FormTextField } from '@/components/common/FormTextField';
import { Sheet } from '@/components/common/Sheet';
import { useAccount } from '@/hooks/common/useAccount';
import { showErrorToast } from '@/hooks/common/useAction';
import { useIntl } from '@/hooks/common/useIntl';
import { usePageInfo } from '@/hooks/reader/usePageInfo';
import { getIntl } from '@/i18n/intl';
import { findPageIndex } from '@/services/reader/document/pageLabels';
import type { ReaderDocument } from '@/services/reader/document/readerDocument';

const formSchema = z.object({
  page: z
    .string()
    .trim()
    .min(1, {
      error: () =>
        getIntl().formatMessage({
          id: 'reader.jump.required',
          defaultMessage: 'Enter a page number.',
        }),
    }),
});

interface JumpToPageSheetProps {
  document: ReaderDocument;
  jumpToPage: (pageIndex: number) => Promise<void>;
  onClose: () => void;
}

export function JumpToPageSheet({ document, jumpToPage, onClose }: JumpToPageSheetProps) {
  const { formatMessage } = useIntl();
  const { database } = useAccount();
  const firstLabel = usePageInfo(document, 0)?.label ?? '1';
  const lastLabel = usePageInfo(document, document.pageCount - 1)?.label ?? document.pageCount;
  const rangeHint = formatMessage(
    { id: 'reader.jump.range', defaultMessage: 'Pages go from {firstLabel} to {lastLabel}.' },
    { firstLabel, lastLabel },
  );
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { page: '' },
  });

  async function openTypedPage({ page }: z.infer<typeof formSchema>): Promise<void> {
    const pageIndex = await findPageIndex(database, document, page);
    if (pageIndex === null) {
      const message = formatMessage(
        {
          id: 'reader.jump.notFound',
          defaultMessage: 'There is no page {page}. Pages go from {firstLabel} to {lastLabel}.',
        },
        { page, firstLabel, lastLabel },
      );
      setError('page', { message });
      return;
    }
    await jumpToPage(pageIndex);
    onClose();
  }
  const submitForm = () => void handleSubmit(openTypedPage)().catch(showErrorToast);

  return (
    <Sheet
      title={formatMessage({ id: 'reader.jump.title', defaultMessage: 'Go to page' })}
      footer={
        <Button
          label={formatMessage({ id: 'reader.jump.submit', defaultMessage: 'Go' })}
          onPress={submitForm}
        />
      }
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="page"
        label={formatMessage({ id: 'reader.jump.pageNumber', defaultMessage: 'Page number' })}
        hint={rangeHint}
        // Printed labels can contain letters, such as "iv" or "A-3".
        keyboardType={document.source.kind === 'book' ? 'numbers-and-punctuation' : 'number-pad'}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        maxLength={30}
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}
