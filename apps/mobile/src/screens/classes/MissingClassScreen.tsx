import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { SkeletonRows } from '@/components/common/Skeleton';
import { StackHeader } from '@/components/common/StackHeader';
import { spacing } from '@/theme';

/** Stands in for a class's screen while the class loads, or after it has left the device. */
export function MissingClassScreen({ isLoading }: { isLoading: boolean }) {
  return (
    <Screen>
      <StackHeader title="Class" />
      {isLoading ? (
        <View style={styles.skeleton}>
          <SkeletonRows />
        </View>
      ) : (
        <EmptyState
          icon="school-outline"
          title="This is no longer available"
          hint="Go back to see your classes and groups."
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { padding: spacing.md },
});
