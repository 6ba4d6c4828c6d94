import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { SkeletonRows } from '@/components/common/Skeleton';
import { StackHeader } from '@/components/common/StackHeader';
import { useIntl } from '@/hooks/common/useIntl';
import { spacing } from '@/theme';

/** Replaces a class's screen while the class loads, or after it has left the device. */
export function MissingClassScreen({ isLoading }: { isLoading: boolean }) {
  const { formatMessage } = useIntl();
  return (
    <Screen>
      <StackHeader
        title={formatMessage({ id: 'classes.missing.header', defaultMessage: 'Class' })}
      />
      {isLoading ? (
        <View style={styles.skeleton}>
          <SkeletonRows />
        </View>
      ) : (
        <EmptyState
          icon="school-outline"
          title={formatMessage({
            id: 'classes.missing.title',
            defaultMessage: 'This is no longer available',
          })}
          hint={formatMessage({
            id: 'classes.missing.hint',
            defaultMessage: 'Go back to see your classes and groups.',
          })}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { padding: spacing.md },
});
