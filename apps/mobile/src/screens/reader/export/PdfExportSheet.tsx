import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { Button } from '@/components/common/Button';
import { ErrorBanner } from '@/components/common/ErrorBanner';
import { FormTextField } from '@/components/common/FormTextField';
import { KeepAwake } from '@/components/common/KeepAwake';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { useAccount } from '@/hooks/common/useAccount';
import { useGuardedMutation } from '@/hooks/common/useGuardedMutation';
import { useIntl } from '@/hooks/common/useIntl';
import { getIntl } from '@/i18n/intl';
import { spacing } from '@/theme';

import { exportItem, type ExportableType } from './exportItem';
import type { PageRange } from './pageRange';

interface PdfExportSheetProps {
  item: { type: ExportableType; id: string; pageCount: number };
  onClose: () => void;
}

function createRangeSchema(pageCount: number) {
  const pageNumber = z
    .string()
    .transform(Number)
    .refine((value) => Number.isInteger(value) && value >= 1 && value <= pageCount, {
      abort: true,
      error: () =>
        getIntl().formatMessage(
          {
            id: 'reader.export.invalidPage',
            defaultMessage: 'Enter a page from 1 to {pageCount, number}.',
          },
          { pageCount },
        ),
    });
  return z
    .object({ firstPage: pageNumber, lastPage: pageNumber })
    .refine(({ firstPage, lastPage }) => firstPage <= lastPage, {
      path: ['lastPage'],
      error: () =>
        getIntl().formatMessage({
          id: 'reader.export.reversedRange',
          defaultMessage: 'The last page cannot come before the first.',
        }),
    });
}

/** Asks for the pages, if there are several, and shows the progress. Closing it cancels. */
export function PdfExportSheet({ item: { type, id, pageCount }, onClose }: PdfExportSheetProps) {
  const { formatMessage } = useIntl();
  const account = useAccount();
  const [fraction, setFraction] = useState(0);
  const controllerRef = useRef<AbortController>(null);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createRangeSchema(pageCount)),
    defaultValues: { firstPage: '1', lastPage: String(pageCount) },
  });
  const { mutate, isPending, error } = useGuardedMutation({
    mutationFn: (pages: PageRange) => {
      setFraction(0);
      const signal = controllerRef.current?.signal;
      return exportItem(account, type, id, { pages, signal, onProgress: setFraction });
    },
  });
  const submitForm = () =>
    void handleSubmit(({ firstPage, lastPage }) =>
      mutate({ startIndex: firstPage - 1, endIndex: lastPage }, { onSuccess: onClose }),
    )();
  const submitSinglePage = useEffectEvent(() => pageCount === 1 && submitForm());
  useEffect(() => {
    const controller = new AbortController();
    controllerRef.current = controller;
    submitSinglePage();
    return () => controller.abort();
  }, []);

  const progressLabel = formatMessage({
    id: 'reader.export.preparing',
    defaultMessage: 'Preparing the PDF…',
  });
  const fieldLabels = {
    firstPage: formatMessage({ id: 'reader.export.firstPage', defaultMessage: 'From page' }),
    lastPage: formatMessage({ id: 'reader.export.lastPage', defaultMessage: 'To page' }),
  };
  const footer = isPending ? (
    <Button
      label={formatMessage({ id: 'common.cancel', defaultMessage: 'Cancel' })}
      variant="neutral"
      onPress={onClose}
    />
  ) : (
    <Button
      label={formatMessage({ id: 'reader.export.submit', defaultMessage: 'Export' })}
      onPress={submitForm}
    />
  );
  return (
    <Sheet
      title={formatMessage({ id: 'reader.export.label', defaultMessage: 'Export as PDF' })}
      footer={footer}
      onClose={onClose}
    >
      {isPending && (
        <>
          <KeepAwake />
          <Text color="mutedText">{progressLabel}</Text>
          <ProgressBar label={progressLabel} fraction={fraction} />
        </>
      )}
      <ErrorBanner error={error} />
      {!isPending && pageCount > 1 && (
        <View style={styles.fields}>
          {(['firstPage', 'lastPage'] as const).map((name) => (
            <View key={name} style={styles.field}>
              <FormTextField
                control={control}
                name={name}
                label={fieldLabels[name]}
                keyboardType="number-pad"
                selectTextOnFocus
                onSubmitEditing={submitForm}
              />
            </View>
          ))}
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: spacing.md },
  field: { flex: 1 },
});
