import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { Button } from '@/components/common/Button';
import { OutlinedCard } from '@/components/common/OutlinedCard';
import { Tag } from '@/components/common/Tag';
import { Text } from '@/components/common/Text';
import { useCurrentProfile } from '@/hooks/account/useCurrentProfile';
import { useIntl } from '@/hooks/common/useIntl';
import { useLayout } from '@/hooks/common/useLayout';
import { useSignOut } from '@/screens/account/manage/useSignOut';
import { spacing } from '@/theme';

/** Sign-out is here, at the top, because a shared tablet changes hands several times a day. */
export function ProfileCard() {
  const { formatMessage } = useIntl();
  const { displayName, email, role } = useCurrentProfile();
  const { isCompact } = useLayout();
  const confirmSignOut = useSignOut();
  return (
    <OutlinedCard style={!isCompact && styles.wideCard}>
      <View style={[styles.identity, !isCompact && styles.texts]}>
        <Avatar name={displayName} size={64} />
        <View style={styles.texts}>
          <View style={styles.nameRow}>
            <Text variant={isCompact ? 'heading' : 'title'} numberOfLines={2} style={styles.name}>
              {displayName}
            </Text>
            <Tag
              tone="primary"
              label={formatMessage(
                {
                  id: 'account.profile.role',
                  defaultMessage: '{role, select, teacher {Teacher} other {Student}}',
                },
                { role },
              )}
            />
          </View>
          <Text variant="detail" color="mutedText" numberOfLines={1}>
            {email}
          </Text>
        </View>
      </View>
      <Button
        label={formatMessage({ id: 'account.signOut.action', defaultMessage: 'Sign out' })}
        icon="log-out-outline"
        variant="tinted"
        onPress={confirmSignOut}
      />
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({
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
});
