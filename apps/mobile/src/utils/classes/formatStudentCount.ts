import { getIntl } from '@/i18n/intl';

export function formatStudentCount(count: number): string {
  return getIntl().formatMessage(
    {
      id: 'classes.roster.studentCount',
      defaultMessage: '{count, plural, one {# student} other {# students}}',
    },
    { count },
  );
}
