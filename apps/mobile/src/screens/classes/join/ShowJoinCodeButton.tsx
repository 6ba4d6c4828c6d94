import { Button } from '@/components/common/Button';
import { useIntl } from '@/hooks/common/useIntl';
import { useRootNavigation } from '@/navigation/routes';

interface ShowJoinCodeButtonProps {
  classId: string;
  variant?: 'primary' | 'link';
}

export function ShowJoinCodeButton({ classId, variant }: ShowJoinCodeButtonProps) {
  const { formatMessage } = useIntl();
  const navigation = useRootNavigation();
  return (
    <Button
      label={formatMessage({ id: 'classes.joinCode.show', defaultMessage: 'Show join code' })}
      icon="qr-code-outline"
      variant={variant}
      onPress={() => navigation.navigate('JoinCode', { classId })}
    />
  );
}
