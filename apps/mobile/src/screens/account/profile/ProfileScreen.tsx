import { ScrollView, StyleSheet, View } from 'react-native';

import { Screen } from '@/components/common/Screen';
import { TabHeader } from '@/components/common/TabHeader';
import { useIntl } from '@/hooks/common/useIntl';
import { useLayout } from '@/hooks/common/useLayout';
import { spacing } from '@/theme';

import { AboutGroup } from './AboutGroup';
import { AccountGroup } from './AccountGroup';
import { DataGroup } from './DataGroup';
import { PreferencesGroup } from './PreferencesGroup';
import { ProfileCard } from './ProfileCard';
import { StorageGroup } from './StorageGroup';

const TWO_COLUMN_MIN_WIDTH = 760;

export function ProfileScreen() {
  const { formatMessage } = useIntl();
  const { screenPadding, windowWidth, hasLargeText } = useLayout();
  const hasTwoColumns = windowWidth >= TWO_COLUMN_MIN_WIDTH && !hasLargeText;
  const columnStyle = [styles.stack, hasTwoColumns && styles.column];
  return (
    <Screen>
      <TabHeader title={formatMessage({ id: 'common.tab.profile', defaultMessage: 'Profile' })} />
      <ScrollView
        contentContainerStyle={[styles.content, styles.stack, { paddingHorizontal: screenPadding }]}
      >
        <ProfileCard />
        <View style={[styles.stack, hasTwoColumns && styles.columns]}>
          <View style={columnStyle}>
            <PreferencesGroup />
            <StorageGroup />
            {hasTwoColumns && <AboutGroup />}
          </View>
          <View style={columnStyle}>
            <AccountGroup />
            <DataGroup />
            {!hasTwoColumns && <AboutGroup />}
          </View>
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.sm, paddingBottom: spacing.lg },
  stack: { gap: spacing.lg },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
});
