import { LIMITS } from '@deskleaf/api-client';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { FieldError } from '@/components/common/FieldError';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { TextField } from '@/components/common/TextField';
import { useIntl } from '@/hooks/common/useIntl';
import { spacing } from '@/theme';
import { createId } from '@/utils/common/createId';
import type { HomeworkValues } from '@/utils/homework/homeworkValues';

type Steps = HomeworkValues['steps'];

interface StepFieldsProps {
  steps: Steps;
  error?: string;
  onChange: (steps: Steps) => void;
}

export function StepFields({ steps, error, onChange }: StepFieldsProps) {
  const { formatMessage, formatNumber } = useIntl();
  const [addedStepId, setAddedStepId] = useState<string>();
  const canAddStep = steps.length < LIMITS.studyPlanMaxSteps;

  function insertStep(index: number) {
    const id = createId();
    setAddedStepId(id);
    onChange([...steps.slice(0, index), { id, text: '' }, ...steps.slice(index)]);
  }

  return (
    <View style={styles.steps}>
      {steps.map(({ id, text }, index) => (
        <View key={id} style={styles.step}>
          <Text aria-hidden variant="label" color="mutedText" align="center" style={styles.number}>
            {formatNumber(index + 1)}
          </Text>
          <TextField
            isLabelHidden
            label={formatMessage(
              { id: 'homework.steps.label', defaultMessage: 'Step {position, number}' },
              { position: index + 1 },
            )}
            placeholder={formatMessage({
              id: 'homework.steps.placeholder',
              defaultMessage: 'What should they do?',
            })}
            value={text}
            autoFocus={id === addedStepId}
            returnKeyType="next"
            submitBehavior="submit"
            containerStyle={styles.input}
            trailing={
              <IconButton
                icon="close"
                label={formatMessage(
                  { id: 'homework.steps.remove', defaultMessage: 'Remove step {position, number}' },
                  { position: index + 1 },
                )}
                color="mutedText"
                onPress={() => onChange(steps.filter((step) => step.id !== id))}
              />
            }
            onChangeText={(newText) =>
              onChange(steps.map((step) => (step.id === id ? { id, text: newText } : step)))
            }
            onSubmitEditing={() => canAddStep && text !== '' && insertStep(index + 1)}
          />
        </View>
      ))}
      <FieldError message={error} />
      {canAddStep && (
        <Button
          variant="link"
          icon="add"
          label={formatMessage({ id: 'homework.steps.add', defaultMessage: 'Add step' })}
          style={styles.addButton}
          onPress={() => insertStep(steps.length)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { gap: spacing.sm },
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  number: { minWidth: 20 },
  input: { flex: 1 },
  addButton: { alignSelf: 'flex-start' },
});
