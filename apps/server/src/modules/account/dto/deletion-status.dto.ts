import { ApiProperty } from '@nestjs/swagger';

export class DeletionStatus {
  @ApiProperty({ description: 'False also for an unknown profile ID.' })
  isDeleted!: boolean;
}
