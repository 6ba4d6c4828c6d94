import { ApiProperty, ApiPropertyOptional } from '@nestjs/swagger';

export class Group {
  @ApiProperty({ format: 'uuid' })
  id!: string;

  @ApiProperty({ format: 'uuid' })
  classId!: string;

  @ApiProperty({ format: 'uuid' })
  threadId!: string;

  @ApiProperty()
  name!: string;

  @ApiProperty({ type: [String], format: 'uuid' })
  studentIds!: string[];

  @ApiPropertyOptional({ type: String, nullable: true, description: 'Teacher only.' })
  focusNote?: string | null;
}
