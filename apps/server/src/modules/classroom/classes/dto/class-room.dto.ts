import { ApiProperty, ApiPropertyOptional } from '@nestjs/swagger';
import { Group } from '../../groups/dto/group.dto.js';

class ClassStudent {
  @ApiProperty({ format: 'uuid' })
  id!: string;

  @ApiProperty()
  displayName!: string;

  @ApiProperty()
  joinedAt!: Date;

  @ApiPropertyOptional({ format: 'email', description: 'Teacher only.' })
  email?: string;

  @ApiPropertyOptional({ description: 'Teacher only. Whether a reset code can be issued.' })
  isFromRoster?: boolean;

  @ApiPropertyOptional({ description: 'Teacher only. A muted student can write only privately.' })
  isMuted?: boolean;
}

export class ClassRoom {
  @ApiProperty({ format: 'uuid' })
  id!: string;

  @ApiProperty({ format: 'uuid' })
  teacherId!: string;

  @ApiProperty()
  teacherName!: string;

  @ApiProperty()
  name!: string;

  @ApiProperty()
  schoolYear!: string;

  @ApiProperty()
  archived!: boolean;

  @ApiProperty()
  createdAt!: Date;

  @ApiProperty({ type: [ClassStudent] })
  students!: ClassStudent[];

  @ApiProperty({ type: [Group], description: 'A student receives only their own groups.' })
  groups!: Group[];

  @ApiPropertyOptional({ description: 'Teacher only.' })
  joinCode?: string;

  @ApiPropertyOptional({ description: 'Teacher only.' })
  joiningOpen?: boolean;

  @ApiPropertyOptional({ type: [ClassStudent], description: 'Teacher only.' })
  removedStudents?: ClassStudent[];
}
