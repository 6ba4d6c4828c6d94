import { ApiProperty } from '@nestjs/swagger';

export class Submission {
  @ApiProperty({ format: 'uuid', description: "The ID of the student's message." })
  id!: string;

  @ApiProperty({ format: 'uuid' })
  homeworkId!: string;

  @ApiProperty()
  homeworkTitle!: string;

  @ApiProperty({
    format: 'date-time',
    description: "From the student's clock. The message's sentAt is the server's.",
  })
  submittedAt!: string;
}
