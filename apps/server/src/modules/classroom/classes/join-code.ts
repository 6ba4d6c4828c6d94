import { generateCode } from '../../../common/generate-code.js';
import { LIMITS } from '../../../common/limits.js';

export function generateJoinCode(): string {
  return generateCode(LIMITS.joinCodeLength);
}
