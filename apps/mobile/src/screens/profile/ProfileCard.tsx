import { View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useCurrentProfile } from '../../hooks/useCurrentProfile';
import { useLayout } from '../../hooks/useLayout';
import { createStyles, radii, spacing } from '../../theme';
import { useSignOut } from './account/useSignOut';

/** Sign-out is here, at the top, because a shared tablet changes hands several times a day. */
export function ProfileCard() {
  const styles = useStyles();
  const { displayName, email, role } = useCurrentProfile();
  const { isCompact } = useLayout();
  const confirmSignOut = useSignOut();
  return (
    <View style={[styles.card, !isCompact && styles.wideCard]}>
      <View style={[styles.identity, !isCompact && styles.texts]}>
        <Avatar name={displayName} size={64} />
        <View style={styles.texts}>
          <View style={styles.nameRow}>
            <Text variant={isCompact ? 'heading' : 'title'} numberOfLines={2} style={styles.name}>
              {displayName}
            </Text>
            <Tag tone="primary" label={role === 'teacher' ? 'Teacher' : 'Student'} />
          </View>
          <Text variant="detail" color="mutedText" numberOfLines={1}>
            {email}
          </Text>
        </View>
      </View>
      <Button label="Sign out" icon="log-out-outline" variant="tinted" onPress={confirmSignOut} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.border,
  },
  wideCard: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.lg },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  nameRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginBottom: spacing.xs,
  },
  name: { flexShrink: 1 },
}));
