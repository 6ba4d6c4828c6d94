import { StyleSheet, View } from 'react-native';

import { SettingsGroup } from '@/components/common/SettingsGroup';
import { SwitchRow } from '@/components/common/SwitchRow';
import { TextField } from '@/components/common/TextField';
import { useIntl } from '@/hooks/common/useIntl';
import { spacing } from '@/theme';
import { createId } from '@/utils/common/createId';
import type { HomeworkErrors, HomeworkValues } from '@/utils/homework/homeworkValues';

import { DueDateField } from './DueDateField';
import { StepFields } from './StepFields';

interface HomeworkFieldsProps {
  values: HomeworkValues;
  errors: HomeworkErrors;
  onChange: (values: HomeworkValues) => void;
}

export function HomeworkFields({ values, errors, onChange }: HomeworkFieldsProps) {
  const { formatMessage } = useIntl();
  function setStudyPlan(isStudyPlan: boolean) {
    const steps = values.steps.length > 0 ? values.steps : [{ id: createId(), text: '' }];
    onChange({ ...values, isStudyPlan, steps });
  }

  return (
    <View style={styles.fields}>
      <View style={styles.wrappingRow}>
        <TextField
          label={formatMessage({ id: 'homework.fields.title', defaultMessage: 'Homework title' })}
          placeholder={formatMessage({
            id: 'homework.fields.titlePlaceholder',
            defaultMessage: 'What is it about?',
          })}
          value={values.title}
          error={errors.title}
          containerStyle={styles.title}
          onChangeText={(title) => onChange({ ...values, title })}
        />
        <DueDateField
          value={values.dueDate}
          error={errors.dueDate}
          style={styles.dueDate}
          onChange={(dueDate) => onChange({ ...values, dueDate })}
        />
      </View>
      <SettingsGroup>
        <SwitchRow
          icon="list-outline"
          label={formatMessage({ id: 'homework.studyPlan', defaultMessage: 'Study plan' })}
          description={formatMessage({
            id: 'homework.fields.studyPlanHint',
            defaultMessage: 'Steps that students tick off',
          })}
          isOn={values.isStudyPlan}
          onChange={setStudyPlan}
        />
      </SettingsGroup>
      {values.isStudyPlan && (
        <StepFields
          steps={values.steps}
          error={errors.steps}
          onChange={(steps) => onChange({ ...values, steps })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.gap },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
  title: { flexGrow: 3, flexBasis: 240 },
  dueDate: { flexGrow: 1, flexBasis: 240 },
});
