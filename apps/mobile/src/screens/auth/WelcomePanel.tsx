import { View } from 'react-native';

import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { createStyles, spacing } from '../../theme';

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

/** Fills the space beside the form on wide windows. */
export function WelcomePanel() {
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      <Text variant="display" style={styles.headline}>
        The whole school bag, on one desk.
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
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  panel: {
    width: '42%',
    justifyContent: 'center',
    gap: spacing.gap,
    padding: spacing.xxl,
    backgroundColor: colors.primaryTint,
  },
  headline: { marginBottom: spacing.md },
  feature: { backgroundColor: colors.background },
}));
