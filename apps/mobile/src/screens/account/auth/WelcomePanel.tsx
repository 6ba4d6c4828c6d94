import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { Text } from '@/components/common/Text';
import { ShelfIllustration } from '@/screens/library/ShelfIllustration';
import { createStyles, spacing } from '@/theme';

const FEATURES = [
  {
    icon: 'library',
    tone: 'primary',
    title: 'Your textbooks',
    subtitle: 'Read, listen, watch and play',
  },
  {
    icon: 'create',
    tone: 'listen',
    title: 'Your notebooks',
    subtitle: 'Write by hand on any page',
  },
  { icon: 'people', tone: 'watch', title: 'Your class', subtitle: 'Messages and homework by date' },
  {
    icon: 'cloud-offline',
    tone: 'success',
    title: 'Anywhere',
    subtitle: 'Keeps working without Wi-Fi',
  },
] as const;

const HEADLINE = 'The whole school bag, on one desk.';

function SchoolBag() {
  const styles = useStyles();
  return (
    <View style={styles.illustrations}>
      <ShelfIllustration tab="books" />
      <ShelfIllustration tab="notebooks" />
    </View>
  );
}

/** Fills the space above the form on a tablet in portrait. */
export function WelcomeBanner() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.banner, { paddingTop: insets.top + spacing.xl }]}>
      <Text variant="display" maxFontSizeMultiplier={1.2} style={styles.bannerHeadline}>
        {HEADLINE}
      </Text>
      <SchoolBag />
    </View>
  );
}

/** Fills the space beside the form on wide windows. */
export function WelcomePanel() {
  const styles = useStyles();
  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.panelContent}>
      <SchoolBag />
      <Text variant="display" style={styles.headline}>
        {HEADLINE}
      </Text>
      {FEATURES.map(({ icon, tone, title, subtitle }) => (
        <ListRow
          key={title}
          title={title}
          subtitle={subtitle}
          leading={<IconTile icon={icon} tone={tone} />}
          style={styles.feature}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  illustrations: { flexDirection: 'row', gap: spacing.sm },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xl,
    backgroundColor: colors.primaryTint,
  },
  bannerHeadline: { flexShrink: 1, maxWidth: 300 },
  panel: { flexGrow: 0, width: '42%', backgroundColor: colors.primaryTint },
  panelContent: { flexGrow: 1, justifyContent: 'center', gap: spacing.gap, padding: spacing.xxl },
  headline: { marginVertical: spacing.gap },
  feature: { backgroundColor: colors.background },
}));
