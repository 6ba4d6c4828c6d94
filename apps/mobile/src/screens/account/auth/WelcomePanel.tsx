import { defineMessage } from '@formatjs/intl';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { Text } from '@/components/common/Text';
import { useIntl } from '@/hooks/common/useIntl';
import { ShelfIllustration } from '@/screens/library/ShelfIllustration';
import { createStyles, spacing } from '@/theme';

const FEATURES = [
  {
    icon: 'library',
    tone: 'primary',
    title: defineMessage({ id: 'account.welcome.booksTitle', defaultMessage: 'Your textbooks' }),
    subtitle: defineMessage({
      id: 'account.welcome.booksSubtitle',
      defaultMessage: 'Read, listen, watch and play',
    }),
  },
  {
    icon: 'create',
    tone: 'listen',
    title: defineMessage({
      id: 'account.welcome.notebooksTitle',
      defaultMessage: 'Your notebooks',
    }),
    subtitle: defineMessage({
      id: 'account.welcome.notebooksSubtitle',
      defaultMessage: 'Write by hand on any page',
    }),
  },
  {
    icon: 'people',
    tone: 'watch',
    title: defineMessage({ id: 'account.welcome.classTitle', defaultMessage: 'Your class' }),
    subtitle: defineMessage({
      id: 'account.welcome.classSubtitle',
      defaultMessage: 'Messages and homework by date',
    }),
  },
  {
    icon: 'cloud-offline',
    tone: 'success',
    title: defineMessage({ id: 'account.welcome.offlineTitle', defaultMessage: 'Anywhere' }),
    subtitle: defineMessage({
      id: 'account.welcome.offlineSubtitle',
      defaultMessage: 'Keeps working without Wi-Fi',
    }),
  },
] as const;

const HEADLINE = defineMessage({
  id: 'account.welcome.headline',
  defaultMessage: 'The whole school bag, on one desk.',
});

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
  const { formatMessage } = useIntl();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.banner, { paddingTop: insets.top + spacing.xl }]}>
      <Text variant="display" maxFontSizeMultiplier={1.2} style={styles.bannerHeadline}>
        {formatMessage(HEADLINE)}
      </Text>
      <SchoolBag />
    </View>
  );
}

/** Fills the space beside the form on wide windows. */
export function WelcomePanel() {
  const { formatMessage } = useIntl();
  const styles = useStyles();
  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.panelContent}>
      <SchoolBag />
      <Text variant="display" style={styles.headline}>
        {formatMessage(HEADLINE)}
      </Text>
      {FEATURES.map(({ icon, tone, title, subtitle }) => (
        <ListRow
          key={icon}
          title={formatMessage(title)}
          subtitle={formatMessage(subtitle)}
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
