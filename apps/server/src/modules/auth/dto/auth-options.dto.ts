import { ApiProperty } from '@nestjs/swagger';

export class AuthOptions {
  @ApiProperty({ description: 'Whether signing up as a teacher needs `teacherCode`.' })
  requiresTeacherCode!: boolean;

  @ApiProperty({ description: 'Whether the server can email password reset codes.' })
  sendsResetEmail!: boolean;
}
