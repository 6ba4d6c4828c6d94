import { Button } from '@/components/common/Button';
import { ShelfIllustration } from '@/screens/library/ShelfIllustration';
import { useTheme } from '@/theme';

import { SetupCard } from './SetupCard';

interface LibrarySetupCardProps {
  onRedeemCode: () => void;
  onCreateNotebook: () => void;
}

export function LibrarySetupCard({ onRedeemCode, onCreateNotebook }: LibrarySetupCardProps) {
  const { colors } = useTheme();
  return (
    <SetupCard
      title="Set up your desk"
      hint="Add a textbook with its code, or start a notebook to write in."
      tone="primary"
      illustration={<ShelfIllustration tab="books" />}
    >
      <Button label="Redeem code" icon="ticket-outline" onPress={onRedeemCode} />
      <Button
        label="New notebook"
        icon="create-outline"
        variant="tinted"
        style={{ backgroundColor: colors.background }}
        onPress={onCreateNotebook}
      />
    </SetupCard>
  );
}
