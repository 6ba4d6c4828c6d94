import { ApiProperty } from '@nestjs/swagger';

export class SignInCode {
  @ApiProperty({ example: 'K7QM-2XWD-9FHT' })
  code!: string;

  @ApiProperty()
  expiresAt!: Date;
}
