import { Button } from '@/components/common/Button';
import { useIntl } from '@/hooks/common/useIntl';
import { ShelfIllustration } from '@/screens/library/ShelfIllustration';
import { useTheme } from '@/theme';

import { SetupCard } from './SetupCard';

interface LibrarySetupCardProps {
  onRedeemCode: () => void;
  onCreateNotebook: () => void;
}

export function LibrarySetupCard({ onRedeemCode, onCreateNotebook }: LibrarySetupCardProps) {
  const { formatMessage } = useIntl();
  const { colors } = useTheme();
  return (
    <SetupCard
      title={formatMessage({ id: 'desk.librarySetup.title', defaultMessage: 'Set up your desk' })}
      hint={formatMessage({
        id: 'desk.librarySetup.hint',
        defaultMessage: 'Add a textbook with its code, or start a notebook to write in.',
      })}
      tone="primary"
      illustration={<ShelfIllustration tab="books" />}
    >
      <Button
        label={formatMessage({ id: 'desk.librarySetup.redeem', defaultMessage: 'Redeem code' })}
        icon="ticket-outline"
        onPress={onRedeemCode}
      />
      <Button
        label={formatMessage({
          id: 'desk.librarySetup.newNotebook',
          defaultMessage: 'New notebook',
        })}
        icon="create-outline"
        variant="tinted"
        style={{ backgroundColor: colors.background }}
        onPress={onCreateNotebook}
      />
    </SetupCard>
  );
}
