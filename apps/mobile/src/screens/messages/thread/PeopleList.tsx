import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { Text } from '@/components/common/Text';
import { useIntl } from '@/hooks/common/useIntl';
import { spacing } from '@/theme';

interface PeopleListProps {
  title: string;
  people: { id: string; displayName: string }[];
}

export function PeopleList({ title, people }: PeopleListProps) {
  const { formatNumber } = useIntl();
  if (people.length === 0) return null;
  return (
    <View role="group" aria-label={title} style={styles.list}>
      <Text role="heading" variant="label" color="mutedText">
        {title} · {formatNumber(people.length)}
      </Text>
      {people.map(({ id, displayName }) => (
        <View key={id} style={styles.person}>
          <Avatar name={displayName} size={36} />
          <Text numberOfLines={2} style={styles.name}>
            {displayName}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, paddingHorizontal: spacing.xs },
  person: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  name: { flex: 1 },
});
