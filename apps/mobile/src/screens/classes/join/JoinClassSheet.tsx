import { ApiError, LIMITS } from '@deskleaf/api-client';
import { defineMessage } from '@formatjs/intl';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { ErrorBanner } from '@/components/common/ErrorBanner';
import { FormTextField } from '@/components/common/FormTextField';
import { PermissionBanner } from '@/components/common/PermissionBanner';
import { Sheet } from '@/components/common/Sheet';
import { useAccount } from '@/hooks/common/useAccount';
import { useDiscardGuard } from '@/hooks/common/useDiscardGuard';
import { useGuardedMutation } from '@/hooks/common/useGuardedMutation';
import { useIntl } from '@/hooks/common/useIntl';
import { isPermissionError } from '@/platform/permissions';
import { joinCodeField } from '@/screens/classes/classFields';
import { joinClass } from '@/services/classes/classManagement';
import { showToast } from '@/stores/common/overlayStore';
import { fontFamilies } from '@/theme';
import { getUserMessage } from '@/utils/common/userError';

import { JoinCodeScanner } from './JoinCodeScanner';

const formSchema = z.object({ joinCode: joinCodeField });

const SCAN_MESSAGES = {
  denied: defineMessage({
    id: 'classes.join.cameraDenied',
    defaultMessage:
      'Deskleaf needs the camera to scan the code. Allow it in Settings, or type the code.',
  }),
  unavailable: defineMessage({
    id: 'classes.join.cameraUnavailable',
    defaultMessage: 'The camera could not start. Type the code instead.',
  }),
  foreignCode: defineMessage({
    id: 'classes.join.foreignCode',
    defaultMessage: 'That QR code is not a join code. Scan the one that your teacher is showing.',
  }),
};

type ScanState = 'idle' | 'scanning' | keyof typeof SCAN_MESSAGES;

function isInvalidCodeError(error: unknown): error is ApiError {
  return error instanceof ApiError && error.statusCode === 422;
}

interface JoinClassSheetProps {
  onSaved?: (classId: string) => void;
  onClose: () => void;
}

export function JoinClassSheet({ onSaved, onClose }: JoinClassSheetProps) {
  const { formatMessage } = useIntl();
  const account = useAccount();
  const [scanState, setScanState] = useState<ScanState>('idle');
  const { control, handleSubmit, setError, reset, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { joinCode: '' },
  });
  const join = useGuardedMutation({
    mutationFn: (joinCode: string) => joinClass(account, joinCode),
    onMutate: () => setScanState('idle'),
    onSuccess({ id, name }) {
      showToast({
        message: formatMessage(
          { id: 'classes.join.joined', defaultMessage: 'You joined {name}' },
          { name },
        ),
      });
      onClose();
      onSaved?.(id);
    },
    onError(error) {
      if (isInvalidCodeError(error)) setError('joinCode', { message: getUserMessage(error) });
    },
  });
  const wasRejected = join.error instanceof ApiError;
  const requestClose = useDiscardGuard(formState.isDirty && !wasRejected, onClose);
  const submitForm = handleSubmit(({ joinCode }) => join.mutate(joinCode));

  function submitScannedText(text: string): void {
    const { data: joinCode } = joinCodeField.safeParse(text);
    if (!joinCode) return setScanState('foreignCode');
    reset({ joinCode });
    join.mutate(joinCode);
  }

  if (scanState === 'scanning') {
    return (
      <Sheet
        title={formatMessage({ id: 'classes.join.title', defaultMessage: 'Join class' })}
        onClose={requestClose}
      >
        <JoinCodeScanner
          onScan={submitScannedText}
          onError={(error) => setScanState(isPermissionError(error) ? 'denied' : 'unavailable')}
        />
        <Button
          label={formatMessage({ id: 'classes.join.typeCode', defaultMessage: 'Type the code' })}
          variant="tinted"
          onPress={() => setScanState('idle')}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={formatMessage({ id: 'classes.join.title', defaultMessage: 'Join class' })}
      subtitle={formatMessage({
        id: 'classes.join.subtitle',
        defaultMessage: 'Your teacher has the code.',
      })}
      onClose={requestClose}
    >
      <FormTextField
        control={control}
        name="joinCode"
        label={formatMessage({ id: 'classes.joinCode.label', defaultMessage: 'Join code' })}
        icon="key-outline"
        hint={formatMessage(
          { id: 'classes.join.codeHint', defaultMessage: '{length, number} letters and numbers.' },
          { length: LIMITS.joinCodeLength },
        )}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="join"
        style={styles.code}
        onSubmitEditing={() => submitForm()}
      />
      {!isInvalidCodeError(join.error) && <ErrorBanner error={join.error} />}
      <Button
        label={formatMessage({ id: 'classes.join.submit', defaultMessage: 'Join' })}
        isLoading={join.isPending}
        onPress={() => submitForm()}
      />
      <Button
        label={formatMessage({ id: 'classes.join.scan', defaultMessage: 'Scan QR code' })}
        icon="qr-code-outline"
        variant="tinted"
        disabled={join.isPending}
        onPress={() => setScanState('scanning')}
      />
      {scanState !== 'idle' && <ScanFailure cause={scanState} />}
    </Sheet>
  );
}

function ScanFailure({ cause }: { cause: keyof typeof SCAN_MESSAGES }) {
  const { formatMessage } = useIntl();
  const message = formatMessage(SCAN_MESSAGES[cause]);
  if (cause === 'denied') return <PermissionBanner message={message} />;
  return <Banner tone="error" icon="alert-circle-outline" message={message} />;
}

const styles = StyleSheet.create({
  code: { minHeight: 56, fontFamily: fontFamilies.bold, fontSize: 24, letterSpacing: 4 },
});
