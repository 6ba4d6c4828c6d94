import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useLayout } from '../../hooks/useLayout';
import { useRootNavigation } from '../../navigation/routes';
import { spacing } from '../../theme';

interface DeskSectionProps {
  title: string;
  /** The tab that "See all" opens. */
  tab: 'Classroom' | 'Agenda';
  emptyTitle: string;
  emptyHint: string;
  children: ReactNode;
}

export function DeskSection({ title, tab, emptyTitle, emptyHint, children }: DeskSectionProps) {
  const navigation = useRootNavigation();
  const { isCompact } = useLayout();
  return (
    <View style={!isCompact && styles.column}>
      <SectionHeader
        title={title}
        action={
          <Button
            label="See all"
            aria-label={`See all: ${title}`}
            variant="link"
            onPress={() => navigation.navigate('Tabs', { screen: tab })}
          />
        }
      />
      <View style={styles.rows}>
        {Children.count(children) > 0 ? (
          children
        ) : (
          <ListRow
            title={emptyTitle}
            subtitle={emptyHint}
            leading={<IconTile icon="checkmark-done" tone="success" />}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  rows: { gap: spacing.sm },
});
