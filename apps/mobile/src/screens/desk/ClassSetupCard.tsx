import { defineMessage } from '@formatjs/intl';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { usePermission } from '@/hooks/account/usePermission';
import { useIntl } from '@/hooks/common/useIntl';
import { useHasNoClass } from '@/hooks/messages/useClassroom';
import { useRootNavigation } from '@/navigation/routes';
import { ClassFormSheet } from '@/screens/classes/ClassFormSheet';
import { JoinClassSheet } from '@/screens/classes/join/JoinClassSheet';
import { createStyles, radii, spacing } from '@/theme';

import { SetupCard } from './SetupCard';

const STEPS = {
  create: {
    title: defineMessage({
      id: 'desk.classSetup.createTitle',
      defaultMessage: 'Bring your students in',
    }),
    hint: defineMessage({
      id: 'desk.classSetup.createHint',
      defaultMessage:
        'Name your class and show them its code. Then you can send messages and set homework.',
    }),
    label: defineMessage({ id: 'desk.classSetup.createAction', defaultMessage: 'New class' }),
    FormSheet: ClassFormSheet,
  },
  join: {
    title: defineMessage({ id: 'desk.classSetup.joinTitle', defaultMessage: 'Got a class code?' }),
    hint: defineMessage({
      id: 'desk.classSetup.joinHint',
      defaultMessage: 'Enter the code from your teacher to get messages and homework here.',
    }),
    label: defineMessage({ id: 'desk.classSetup.joinAction', defaultMessage: 'Join class' }),
    FormSheet: JoinClassSheet,
  },
};

/** Shown while the user has no class. Its sheet outlives the card, which a new class removes. */
export function ClassSetupCard() {
  const { formatMessage } = useIntl();
  const styles = useStyles();
  const navigation = useRootNavigation();
  const canCreateClass = usePermission('class.create');
  const { title, hint, label, FormSheet } = canCreateClass ? STEPS.create : STEPS.join;
  const hasNoClass = useHasNoClass();
  const [isFormOpen, setIsFormOpen] = useState(false);
  const illustration = (
    <View style={styles.disc}>
      <Icon name="people" size={60} color="watch" />
    </View>
  );
  return (
    <>
      {hasNoClass && (
        <SetupCard
          title={formatMessage(title)}
          hint={formatMessage(hint)}
          tone="watch"
          illustration={illustration}
        >
          <Button label={formatMessage(label)} icon="add" onPress={() => setIsFormOpen(true)} />
        </SetupCard>
      )}
      {isFormOpen && (
        <FormSheet
          onSaved={(classId) =>
            navigation.navigate('Tabs', { screen: 'Classroom', params: { classId } })
          }
          onClose={() => setIsFormOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  disc: {
    width: 120,
    height: 120,
    marginHorizontal: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
}));
