import { Button } from '@/components/common/Button';
import { ButtonRow } from '@/components/common/ButtonRow';
import type { PhotoSource } from '@/platform/photos';

import { listPhotoActions } from './photoSources';

interface PhotoSourceButtonsProps {
  disabled?: boolean;
  onSelect: (source: PhotoSource) => void;
}

export function PhotoSourceButtons({ disabled, onSelect }: PhotoSourceButtonsProps) {
  return (
    <ButtonRow>
      {listPhotoActions(onSelect).map((action) => (
        <Button key={action.icon} variant="tinted" disabled={disabled} {...action} />
      ))}
    </ButtonRow>
  );
}
