import { View } from 'react-native';

import { CheckMark } from '@/components/common/CheckMark';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useAccount } from '@/hooks/common/useAccount';
import { useAction } from '@/hooks/common/useAction';
import { useIntl } from '@/hooks/common/useIntl';
import { toggleHomeworkStep } from '@/services/homework/homeworkProgress';
import { createStyles, radii, spacing } from '@/theme';
import type { Homework } from '@/utils/homework/homeworkStatus';

interface HomeworkStepsProps {
  homework: Pick<Homework, 'messageId' | 'steps' | 'stepIds' | 'completedStepIds'>;
  canToggle: boolean;
}

/** A study plan's steps: checkboxes when `canToggle`, else a numbered list. */
export function HomeworkSteps({ homework, canToggle }: HomeworkStepsProps) {
  const { formatNumber } = useIntl();
  const styles = useStyles();
  const { database } = useAccount();
  const toggleStep = useAction((stepId: string) =>
    toggleHomeworkStep(database, homework.messageId, stepId),
  );
  if (homework.stepIds.length === 0) return null;
  return (
    <View>
      {homework.stepIds.map((stepId, index) => {
        const isChecked = homework.completedStepIds.includes(stepId);
        const text = (
          <Text color={isChecked ? 'mutedText' : 'text'} style={styles.text}>
            {homework.steps[index]}
          </Text>
        );
        return canToggle ? (
          <Touchable
            key={stepId}
            role="checkbox"
            aria-checked={isChecked}
            style={styles.step}
            onPress={() => toggleStep.mutate(stepId)}
          >
            <CheckMark isChecked={isChecked} tone="success" />
            {text}
          </Touchable>
        ) : (
          <View key={stepId} style={styles.step}>
            <View style={styles.number}>
              <Text variant="captionStrong">{formatNumber(index + 1)}</Text>
            </View>
            {text}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap, paddingVertical: 6 },
  text: { flex: 1 },
  number: {
    minWidth: 24,
    minHeight: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
