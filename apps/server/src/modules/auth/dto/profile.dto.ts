import { ApiProperty } from '@nestjs/swagger';
import { type Role, ROLES } from '../../../common/authenticated-user.js';
import type { ProfileRow } from '../../../database/schema/auth.schema.js';

export class Profile {
  @ApiProperty({ format: 'uuid' })
  id!: string;

  @ApiProperty({ format: 'uuid' })
  authUserId!: string;

  @ApiProperty()
  displayName!: string;

  @ApiProperty({ enum: ROLES, enumName: 'Role' })
  role!: Role;

  @ApiProperty({ format: 'email' })
  email!: string;

  @ApiProperty()
  createdAt!: Date;

  @ApiProperty({ required: false, description: 'True when only a roster import changes the name.' })
  isNameLocked?: boolean;
}

export class AuthSession {
  @ApiProperty({ description: 'Send as `Authorization: Bearer <token>`.' })
  token!: string;

  @ApiProperty()
  profile!: Profile;
}

export function toProfile(row: ProfileRow): Profile {
  const { id, authUserId, displayName, role, email, createdAt } = row;
  return {
    id,
    authUserId,
    displayName,
    role,
    email,
    createdAt,
    ...(row.isFromRoster && { isNameLocked: true }),
  };
}
