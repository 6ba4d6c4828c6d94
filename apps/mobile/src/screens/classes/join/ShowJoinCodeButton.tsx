import { Button } from '@/components/common/Button';
import { useRootNavigation } from '@/navigation/routes';

interface ShowJoinCodeButtonProps {
  classId: string;
  variant?: 'primary' | 'link';
}

export function ShowJoinCodeButton({ classId, variant }: ShowJoinCodeButtonProps) {
  const navigation = useRootNavigation();
  return (
    <Button
      label="Show join code"
      icon="qr-code-outline"
      variant={variant}
      onPress={() => navigation.navigate('JoinCode', { classId })}
    />
  );
}
