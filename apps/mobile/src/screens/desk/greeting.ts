import type { Schemas } from '@deskleaf/api-client';

import { getIntl } from '@/i18n/intl';

function getPeriodOfDay(hour: number): string {
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}

export function getGreeting(
  { displayName, role }: Pick<Schemas['Profile'], 'displayName' | 'role'>,
  hour: number,
): string {
  // A teacher's name often starts with a title, so only a student's is shortened.
  const name = role === 'student' ? displayName.split(' ')[0] : displayName;
  return getIntl().formatMessage(
    {
      id: 'desk.header.greeting',
      defaultMessage:
        '{period, select, morning {Good morning, {name}} afternoon {Good afternoon, {name}} other {Good evening, {name}}}',
    },
    { period: getPeriodOfDay(hour), name },
  );
}
