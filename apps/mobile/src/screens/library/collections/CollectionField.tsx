import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { Text } from '@/components/common/Text';
import type { CollectionTab } from '@/database/library/collectionRepository';
import { useIntl } from '@/hooks/common/useIntl';
import { spacing } from '@/theme';

import { CollectionChips } from './CollectionChips';
import { CollectionNameSheet } from './CollectionNameSheet';
import { useCollections } from './useCollections';

interface CollectionFieldProps {
  tab: CollectionTab;
  collectionId: string | null;
  onChange: (collectionId: string | null) => void;
}

/** A form's optional collection, which can be created from the form. */
export function CollectionField({ tab, collectionId, onChange }: CollectionFieldProps) {
  const { formatMessage } = useIntl();
  const collections = useCollections(tab);
  const [isCreating, setIsCreating] = useState(false);
  return (
    <View>
      <Text variant="label" color="mutedText">
        {formatMessage({ id: 'library.collection.label', defaultMessage: 'Collection' })}
      </Text>
      <View style={styles.chips}>
        <CollectionChips
          collections={collections}
          nullLabel={formatMessage({ id: 'library.collection.none', defaultMessage: 'None' })}
          collectionId={collectionId}
          onChange={onChange}
        />
        <Chip
          label={formatMessage({ id: 'library.collection.new', defaultMessage: 'New collection' })}
          icon="add"
          onPress={() => setIsCreating(true)}
        />
      </View>
      {isCreating && (
        <CollectionNameSheet
          tab={tab}
          onSaved={({ id }) => onChange(id)}
          onClose={() => setIsCreating(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
