import { ApiProperty } from '@nestjs/swagger';

export class SignedInDevice {
  @ApiProperty({ format: 'uuid' })
  id!: string;

  @ApiProperty({ description: 'Empty when the client sent none.' })
  deviceName!: string;

  @ApiProperty()
  createdAt!: Date;

  @ApiProperty({ description: 'Accurate to an hour.' })
  lastUsedAt!: Date;

  @ApiProperty()
  isCurrent!: boolean;
}
