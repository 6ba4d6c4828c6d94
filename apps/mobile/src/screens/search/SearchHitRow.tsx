import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { Text } from '@/components/common/Text';
import { formatPageName } from '@/components/library/describeItem';
import type { SearchHit } from '@/database/search/searchRepository';
import { useBookIndex } from '@/hooks/library/useBookIndex';
import { createStyles } from '@/theme';

const ITEM_TILES = {
  book: { icon: 'book-outline', tone: 'primary' },
  notebook: { icon: 'pencil-outline', tone: 'warning' },
  handout: { icon: 'document-text-outline', tone: 'success' },
  attachment: { icon: 'attach-outline', tone: 'watch' },
} as const;

interface SearchHitRowProps {
  hit: SearchHit;
  /** False within one item, where every hit has the same title. */
  showsItem: boolean;
  onPress: () => void;
}

export function SearchHitRow({ hit, showsItem, onPress }: SearchHitRowProps) {
  const styles = useStyles();
  const pageLabel = useBookIndex(hit.itemId).getPageLabel(hit.pageIndex);
  const pageName = formatPageName(pageLabel);
  return (
    <ListRow
      title={showsItem ? `${pageName} · ${hit.itemTitle}` : pageName}
      leading={showsItem && <IconTile {...ITEM_TILES[hit.itemType]} />}
      footer={
        <Text variant="detail" color="mutedText">
          {hit.snippet.map(({ text, isMatch }, index) =>
            isMatch ? (
              <Text key={index} variant="label" color="warning" style={styles.match}>
                {text}
              </Text>
            ) : (
              text
            ),
          )}
        </Text>
      }
      onPress={onPress}
    />
  );
}

const useStyles = createStyles((colors) => ({
  match: { backgroundColor: colors.warningTint },
}));
