import { Chip } from '@/components/common/Chip';
import type { Collection } from '@/database/library/collectionRepository';

interface CollectionChipsProps {
  collections: Collection[];
  /** The label of the first chip, which stands for a `collectionId` of `null`. */
  nullLabel: string;
  collectionId: string | null;
  onChange: (collectionId: string | null) => void;
}

export function CollectionChips({
  collections,
  nullLabel,
  collectionId,
  onChange,
}: CollectionChipsProps) {
  return [{ id: null, name: nullLabel }, ...collections].map(({ id, name }) => (
    <Chip
      key={id ?? ''}
      label={name}
      isSelected={id === collectionId}
      onPress={() => onChange(id)}
    />
  ));
}
