import { StyleSheet, View } from 'react-native';

import { CountBadge } from '../../components/CountBadge';
import { Icon, type IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { countItemsByType } from '../../database/libraryRepository';
import { libraryItems } from '../../database/schema/library';
import { useProfile } from '../../hooks/useAccount';
import { useLayout } from '../../hooks/useLayout';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useRootNavigation } from '../../navigation/routes';
import { spacing, type Tone } from '../../theme';
import { formatCount } from '../../utils/format';

const ITEM_NOUNS = [
  ['book', 'book'],
  ['notebook', 'notebook'],
  ['handout', 'handout'],
  ['media', 'clip'],
] as const;

function useLibrarySummary(): string {
  const { data: counts = {} } = useLocalQuery({
    queryKey: ['libraryCounts'],
    tables: [libraryItems],
    read: countItemsByType,
  });
  const parts = ITEM_NOUNS.flatMap(([type, noun]) =>
    counts[type] ? formatCount(counts[type], noun) : [],
  );
  return parts.slice(0, 2).join(' · ') || 'Books and notebooks';
}

export function DeskTiles() {
  const { isCompact } = useLayout();
  const isTeacher = useProfile().role === 'teacher';
  const librarySummary = useLibrarySummary();
  return (
    <View style={isCompact ? styles.column : styles.row}>
      <DeskTile
        screen="Library"
        title="My Library"
        subtitle={librarySummary}
        icon="library"
        tone="primary"
      />
      <DeskTile
        screen="Classroom"
        title="Classroom"
        subtitle="Classes and messages"
        icon="people"
        tone="watch"
      />
      <DeskTile
        screen="Agenda"
        title={isTeacher ? 'Agenda' : 'Diary'}
        subtitle="Homework by date"
        icon="calendar"
        tone="success"
      />
    </View>
  );
}

interface DeskTileProps {
  screen: 'Library' | 'Classroom' | 'Agenda';
  title: string;
  subtitle: string;
  icon: IconName;
  tone: Tone;
  badgeCount?: number;
}

function DeskTile({ screen, title, subtitle, icon, tone, badgeCount = 0 }: DeskTileProps) {
  const navigation = useRootNavigation();
  const { isCompact, isWide } = useLayout();
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={<IconTile icon={icon} tone={tone} />}
      trailing={
        <>
          <CountBadge count={badgeCount} />
          {(isCompact || isWide) && <Icon name="chevron-forward" size={18} color="mutedText" />}
        </>
      }
      style={!isCompact && styles.tileInRow}
      onPress={() => navigation.navigate('Tabs', { screen })}
    />
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.md },
  tileInRow: { flex: 1, paddingVertical: spacing.xs },
});
