import { IconButton } from '@/components/common/IconButton';
import { useIntl } from '@/hooks/common/useIntl';

export function AddPageButton({ onPress }: { onPress: () => void }) {
  const { formatMessage } = useIntl();
  return (
    <IconButton
      icon="add"
      label={formatMessage({ id: 'reader.addPage.label', defaultMessage: 'Add page' })}
      color="primary"
      onPress={onPress}
    />
  );
}
