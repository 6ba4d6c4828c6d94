import { defineMessages } from '@formatjs/intl';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { IconTile } from '@/components/common/IconTile';
import { Text } from '@/components/common/Text';
import { usePermission } from '@/hooks/account/usePermission';
import { useProfile } from '@/hooks/common/useAccount';
import { useIntl } from '@/hooks/common/useIntl';
import { useClasses } from '@/hooks/messages/useClassroom';
import { useRootNavigation } from '@/navigation/routes';
import { createStyles, radii, spacing } from '@/theme';

const HINTS = defineMessages<Record<'withClass' | 'withoutClass', { role: string }>>({
  withClass: {
    id: 'homework.emptyDay.hint',
    defaultMessage:
      '{role, select, teacher {Homework appears here on its due date.} other {No homework or messages. Days with a dot have some.}}',
  },
  withoutClass: {
    id: 'homework.emptyDay.noClassHint',
    defaultMessage:
      '{role, select, teacher {Create a class to start setting homework.} other {Join your class to see its homework and messages here.}}',
  },
});

/** `onSetHomework` is absent on a day that is too early for new homework. */
export function EmptyDay({ onSetHomework }: { onSetHomework?: () => void }) {
  const { formatMessage } = useIntl();
  const styles = useStyles();
  const navigation = useRootNavigation();
  const { role } = useProfile();
  const canCreate = usePermission('homework.create');
  const hasClass = useClasses().data?.length !== 0;
  return (
    <View style={styles.card}>
      <IconTile icon="sunny" tone="warning" />
      <Text variant="bodyStrong">
        {formatMessage({ id: 'homework.emptyDay.title', defaultMessage: 'Nothing on this day' })}
      </Text>
      <Text variant="detail" color="mutedText" align="center">
        {formatMessage(hasClass ? HINTS.withClass : HINTS.withoutClass, { role })}
      </Text>
      {canCreate && hasClass && onSetHomework && (
        <Button
          label={formatMessage({
            id: 'homework.emptyDay.setHomework',
            defaultMessage: 'Set homework for this day',
          })}
          variant="link"
          onPress={onSetHomework}
        />
      )}
      {!hasClass && (
        <Button
          label={formatMessage({ id: 'homework.goToClassroom', defaultMessage: 'Go to Classroom' })}
          variant="link"
          onPress={() => navigation.navigate('Tabs', { screen: 'Classroom' })}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    alignItems: 'center',
    gap: spacing.xs,
    marginBottom: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
}));
