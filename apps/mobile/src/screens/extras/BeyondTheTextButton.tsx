import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { useLayout } from '@/hooks/common/useLayout';

import { BEYOND_THE_TEXT } from './extraFormats';

interface BeyondTheTextButtonProps {
  hasPageExtras: boolean;
  isOpen: boolean;
  onPress: () => void;
}

export function BeyondTheTextButton({ hasPageExtras, isOpen, onPress }: BeyondTheTextButtonProps) {
  const Control = useLayout().isCompact ? IconButton : Button;
  return (
    <Control
      label={BEYOND_THE_TEXT}
      icon={hasPageExtras ? 'sparkles' : 'sparkles-outline'}
      variant={hasPageExtras ? 'primary' : 'tinted'}
      aria-expanded={isOpen}
      onPress={onPress}
    />
  );
}
