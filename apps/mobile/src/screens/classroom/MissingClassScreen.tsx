import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { SkeletonRows } from '@/components/Skeleton';
import { StackHeader } from '@/components/StackHeader';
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
