import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { Chip } from '@/components/common/Chip';
import { ChipRow } from '@/components/common/ChipRow';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import type { ClassRoom } from '@/database/classes/classRepository';
import { useIntl } from '@/hooks/common/useIntl';
import { useLayout } from '@/hooks/common/useLayout';
import { useSidePaneWidth } from '@/hooks/common/useSidePaneWidth';
import { ClassFormSheet } from '@/screens/classes/ClassFormSheet';
import { JoinCodeCard } from '@/screens/classes/join/JoinCodeCard';
import { createStyles, spacing } from '@/theme';

import { ClassSettings } from './ClassSettings';
import { GroupList } from './GroupList';
import { Roster } from './Roster';

type Section = 'students' | 'groups' | 'settings';

/** The teacher's view of a class. A wide window shows the settings beside the lists. */
export function ClassManager({ classRoom }: { classRoom: ClassRoom }) {
  const { formatMessage } = useIntl();
  const styles = useStyles();
  const { screenPadding } = useLayout();
  const sidePaneWidth = useSidePaneWidth();
  const isSplit = sidePaneWidth !== null;
  const [chosenSection, setChosenSection] = useState<Section>('students');
  const section = isSplit && chosenSection === 'settings' ? 'students' : chosenSection;
  // `ClassSettings` remounts when the device rotates, so it cannot hold the sheet and its input.
  const [isRenaming, setIsRenaming] = useState(false);
  const settings = <ClassSettings classRoom={classRoom} onRename={() => setIsRenaming(true)} />;

  function renderChip(value: Section, label: string) {
    return (
      <Chip label={label} isSelected={value === section} onPress={() => setChosenSection(value)} />
    );
  }

  return (
    <View style={styles.panes}>
      {isSplit && (
        <View style={[styles.settingsPane, { width: sidePaneWidth }]}>
          <ScrollView contentContainerStyle={styles.settingsContent}>
            <ClassStatus classRoom={classRoom} />
            {settings}
          </ScrollView>
        </View>
      )}
      <View style={styles.listPane}>
        {!isSplit && (
          <View style={[styles.status, { paddingHorizontal: screenPadding }]}>
            <ClassStatus classRoom={classRoom} />
          </View>
        )}
        <ChipRow horizontalPadding={screenPadding}>
          {renderChip(
            'students',
            formatMessage(
              { id: 'classes.manage.students', defaultMessage: 'Students · {count, number}' },
              { count: classRoom.students.length },
            ),
          )}
          {renderChip(
            'groups',
            formatMessage(
              { id: 'classes.manage.groups', defaultMessage: 'Groups · {count, number}' },
              { count: classRoom.groups.length },
            ),
          )}
          {!isSplit &&
            renderChip(
              'settings',
              formatMessage({ id: 'classes.manage.settings', defaultMessage: 'Settings' }),
            )}
        </ChipRow>
        {/* A rotation can change the section to the settings while the roster has a sheet open. */}
        {section !== 'groups' && (
          <View style={section === 'students' ? styles.roster : styles.hidden}>
            <Roster classRoom={classRoom} />
          </View>
        )}
        {section === 'groups' && <GroupList classRoom={classRoom} />}
        {section === 'settings' && (
          <ScrollView
            contentContainerStyle={[styles.settingsSection, { paddingHorizontal: screenPadding }]}
          >
            {settings}
          </ScrollView>
        )}
      </View>
      {isRenaming && <ClassFormSheet classRoom={classRoom} onClose={() => setIsRenaming(false)} />}
    </View>
  );
}

function ClassStatus({ classRoom }: { classRoom: ClassRoom }) {
  const { formatMessage } = useIntl();
  return (
    <>
      <OfflineBanner />
      {classRoom.archived ? (
        <Banner
          tone="primary"
          icon="archive-outline"
          message={formatMessage({
            id: 'classes.manage.archived',
            defaultMessage: 'This class is archived. Unarchive it to make changes.',
          })}
        />
      ) : (
        <JoinCodeCard classRoom={classRoom} />
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row' },
  settingsPane: { borderEndWidth: 1, borderColor: colors.border },
  settingsContent: { gap: spacing.md, padding: spacing.lg },
  settingsSection: { gap: spacing.md, paddingBottom: spacing.lg },
  listPane: { flex: 1, gap: spacing.sm, paddingTop: spacing.md },
  roster: { flex: 1, gap: spacing.sm },
  hidden: { display: 'none' },
  status: { gap: spacing.sm },
}));
