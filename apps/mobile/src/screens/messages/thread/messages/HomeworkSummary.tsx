import type { Schemas } from '@deskleaf/api-client';
import type { ReactNode } from 'react';

import { HomeworkLayout } from '@/components/homework/HomeworkLayout';
import { HomeworkSteps } from '@/components/homework/HomeworkSteps';

interface HomeworkSummaryProps {
  homework: Pick<Schemas['Homework'], 'title' | 'dueDate' | 'isStudyPlan' | 'steps' | 'stepIds'>;
  messageId: string;
  text: string;
  /** The attachments. */
  children?: ReactNode;
}

/** Homework that nobody can work on, because it is not sent yet or has been withdrawn. */
export function HomeworkSummary({ homework, messageId, text, children }: HomeworkSummaryProps) {
  return (
    <HomeworkLayout homework={homework} text={text} variant="card">
      <HomeworkSteps
        homework={{ ...homework, messageId, completedStepIds: [] }}
        canToggle={false}
      />
      {children}
    </HomeworkLayout>
  );
}
