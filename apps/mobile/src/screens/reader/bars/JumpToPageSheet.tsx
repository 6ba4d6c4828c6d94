import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/common/Button';
import { FormTextField } from '@/components/common/FormTextField';
import { Sheet } from '@/components/common/Sheet';
import { useAccount } from '@/hooks/common/useAccount';
import { showErrorToast } from '@/hooks/common/useAction';
import { usePageInfo } from '@/hooks/reader/usePageInfo';
import { findPageIndex } from '@/services/reader/document/pageLabels';
import type { ReaderDocument } from '@/services/reader/document/readerDocument';

const formSchema = z.object({ page: z.string().trim().min(1, 'Enter a page number.') });

interface JumpToPageSheetProps {
  document: ReaderDocument;
  jumpToPage: (pageIndex: number) => Promise<void>;
  onClose: () => void;
}

export function JumpToPageSheet({ document, jumpToPage, onClose }: JumpToPageSheetProps) {
  const { database } = useAccount();
  const firstLabel = usePageInfo(document, 0)?.label ?? '1';
  const lastLabel = usePageInfo(document, document.pageCount - 1)?.label ?? document.pageCount;
  const range = `Pages go from ${firstLabel} to ${lastLabel}.`;
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { page: '' },
  });

  async function openTypedPage({ page }: z.infer<typeof formSchema>): Promise<void> {
    const pageIndex = await findPageIndex(database, document, page);
    if (pageIndex === null) {
      setError('page', { message: `There is no page ${page}. ${range}` });
      return;
    }
    await jumpToPage(pageIndex);
    onClose();
  }
  const submitForm = () => void handleSubmit(openTypedPage)().catch(showErrorToast);

  return (
    <Sheet title="Go to page" footer={<Button label="Go" onPress={submitForm} />} onClose={onClose}>
      <FormTextField
        control={control}
        name="page"
        label="Page number"
        hint={range}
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
