import type { Schemas } from '@deskleaf/api-client';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { SettingsGroup } from '@/components/common/SettingsGroup';
import { useAccount } from '@/hooks/common/useAccount';
import { useAction } from '@/hooks/common/useAction';
import { useIntl } from '@/hooks/common/useIntl';
import { allowRejoin } from '@/services/classes/classManagement';
import { showToast } from '@/stores/common/overlayStore';
import { spacing } from '@/theme';

interface RemovedStudentsProps {
  classId: string;
  students: Schemas['ClassStudent'][];
}

export function RemovedStudents({ classId, students }: RemovedStudentsProps) {
  const { formatMessage } = useIntl();
  const account = useAccount();
  const allow = useAction(async ({ id, displayName }: Schemas['ClassStudent']) => {
    await allowRejoin(account, classId, id);
    showToast({
      message: formatMessage(
        { id: 'classes.removed.allowed', defaultMessage: '{name} can join again with the code' },
        { name: displayName },
      ),
    });
  });
  if (students.length === 0) return null;
  return (
    <View style={styles.section}>
      <SettingsGroup
        caption={formatMessage({ id: 'classes.removed.title', defaultMessage: 'Removed students' })}
        footnote={formatMessage({
          id: 'classes.removed.hint',
          defaultMessage: 'They cannot join until you allow it.',
        })}
      >
        {students.map((student) => (
          <ListRow
            key={student.id}
            title={student.displayName}
            subtitle={student.email}
            leading={<IconTile icon="person-remove" tone="error" />}
            trailingAction={
              <Button
                label={formatMessage({ id: 'classes.removed.allow', defaultMessage: 'Allow back' })}
                aria-label={formatMessage(
                  { id: 'classes.removed.allowStudent', defaultMessage: 'Allow {name} back' },
                  { name: student.displayName },
                )}
                variant="link"
                disabled={allow.isPending}
                style={styles.action}
                onPress={() => allow.mutate(student)}
              />
            }
          />
        ))}
      </SettingsGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.md },
  action: { marginEnd: spacing.gap },
});
