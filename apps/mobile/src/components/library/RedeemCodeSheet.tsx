import { ApiError, LIMITS } from '@deskleaf/api-client';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { Button } from '@/components/common/Button';
import { ErrorBanner } from '@/components/common/ErrorBanner';
import { FormTextField } from '@/components/common/FormTextField';
import { Sheet } from '@/components/common/Sheet';
import { useAccount } from '@/hooks/common/useAccount';
import { useDiscardGuard } from '@/hooks/common/useDiscardGuard';
import { useGuardedMutation } from '@/hooks/common/useGuardedMutation';
import { useIntl } from '@/hooks/common/useIntl';
import { redeemCode } from '@/services/library/books/licences';
import { showToast } from '@/stores/common/overlayStore';
import { fontFamilies, LARGE_FONT_SCALE } from '@/theme';
import { createId } from '@/utils/common/createId';
import { getUserMessage } from '@/utils/common/userError';
import { bookCodeField } from '@/utils/library/libraryFields';

const formSchema = z.object({ code: bookCodeField });

function isCodeRejection(error: unknown): error is ApiError {
  return error instanceof ApiError && [409, 422].includes(error.statusCode);
}

interface RedeemCodeSheetProps {
  subtitle?: string;
  onRedeemed?: (bookId: string) => void;
  onClose: () => void;
}

export function RedeemCodeSheet({ subtitle, onRedeemed, onClose }: RedeemCodeSheetProps) {
  const { formatMessage } = useIntl();
  const account = useAccount();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { code: '' },
  });
  const [requestId] = useState(createId);
  const redeem = useGuardedMutation({
    mutationFn: (code: string) => redeemCode(account, { code, requestId }),
    onSuccess(book) {
      showToast({
        message: formatMessage(
          { id: 'library.redeem.toast', defaultMessage: '{title} is in your library' },
          { title: book.title },
        ),
      });
      onClose();
      onRedeemed?.(book.id);
    },
    onError(error) {
      if (isCodeRejection(error)) setError('code', { message: getUserMessage(error) });
    },
  });
  const requestClose = useDiscardGuard(
    formState.isDirty && !isCodeRejection(redeem.error),
    onClose,
  );
  // The keyboard's return key stays active while the button is disabled.
  const submitForm = handleSubmit(({ code }) => redeem.mutate(code));

  return (
    <Sheet
      title={formatMessage({ id: 'library.redeem.title', defaultMessage: 'Redeem code' })}
      subtitle={
        subtitle ??
        formatMessage({
          id: 'library.redeem.subtitle',
          defaultMessage: 'Look inside the cover of your textbook, or ask your school.',
        })
      }
      onClose={requestClose}
    >
      <FormTextField
        autoFocus
        control={control}
        name="code"
        label={formatMessage({ id: 'library.redeem.codeLabel', defaultMessage: 'Book code' })}
        icon="ticket-outline"
        // eslint-disable-next-line deskleaf/no-bare-text -- The pattern of a code in every language.
        placeholder="XXXX-XXXX-XXXX"
        hint={formatMessage(
          {
            id: 'library.redeem.codeHint',
            defaultMessage: '{length, number} letters and numbers. Dashes and spaces don’t matter.',
          },
          { length: LIMITS.bookCodeLength },
        )}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        returnKeyType="go"
        maxFontSizeMultiplier={LARGE_FONT_SCALE}
        style={styles.code}
        onSubmitEditing={() => submitForm()}
      />
      {!isCodeRejection(redeem.error) && <ErrorBanner error={redeem.error} />}
      <Button
        label={formatMessage({ id: 'library.redeem.submit', defaultMessage: 'Redeem' })}
        isLoading={redeem.isPending}
        onPress={() => submitForm()}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  code: { minHeight: 52, fontFamily: fontFamilies.semibold, fontSize: 20, letterSpacing: 1.5 },
});
