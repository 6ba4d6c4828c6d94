import { getSender, type Sender, type SenderFields } from '@/utils/classes/personNames';

import { useClass } from './useClassroom';

export function useSender(message: SenderFields): Sender {
  return getSender(message, useClass(message.classId));
}
