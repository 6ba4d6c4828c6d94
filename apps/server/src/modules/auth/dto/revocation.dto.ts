import { TextField } from '../../../common/validation/field.decorators.js';

const SHA256_BASE64URL_LENGTH = 43;

export class RevocationRequest {
  /** The SHA-256 digest of the session's token, in base64url without padding. */
  @TextField({ maxLength: SHA256_BASE64URL_LENGTH })
  tokenHash!: string;
}
