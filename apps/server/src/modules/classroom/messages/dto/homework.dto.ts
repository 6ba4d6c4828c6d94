import { ApiProperty } from '@nestjs/swagger';

export class StepProgress {
  @ApiProperty({ format: 'uuid' })
  studentId!: string;

  @ApiProperty({ type: [String], format: 'uuid' })
  completedStepIds!: string[];
}

/** For a student, assignedTo, doneBy and stepProgress mention nobody else. */
export class Homework {
  @ApiProperty({ format: 'uuid' })
  messageId!: string;

  @ApiProperty()
  title!: string;

  @ApiProperty({ format: 'date' })
  dueDate!: string;

  @ApiProperty()
  isStudyPlan!: boolean;

  @ApiProperty({ type: [String] })
  steps!: string[];

  @ApiProperty({ type: [String], format: 'uuid', description: 'In the order of steps.' })
  stepIds!: string[];

  @ApiProperty({ type: [String], format: 'uuid', description: 'The students in the audience.' })
  assignedTo!: string[];

  @ApiProperty({ type: [String], format: 'uuid' })
  doneBy!: string[];

  @ApiProperty({ type: [String], format: 'uuid', description: "The caller's own." })
  completedStepIds!: string[];

  @ApiProperty({ type: [StepProgress], description: 'The students with a completed step.' })
  stepProgress!: StepProgress[];
}
