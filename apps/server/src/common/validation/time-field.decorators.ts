import { applyDecorators } from '@nestjs/common';
import { ApiProperty } from '@nestjs/swagger';
import { Transform } from 'class-transformer';
import { IsDate, ValidateBy } from 'class-validator';
import { z } from 'zod';
import { isTimeZone } from '../calendar-dates.js';
import { ValidateIfPresent } from './field.decorators.js';

const calendarDateSchema = z.iso.date().regex(/^2\d{3}/);
const instantSchema = z.iso.datetime({ offset: true });

export function CalendarDateField(options: { optional?: boolean } = {}) {
  return applyDecorators(
    ApiProperty({ type: String, format: 'date', required: !options.optional }),
    ValidateIfPresent(options),
    ValidateBy(
      {
        name: 'isCalendarDate',
        validator: { validate: (value) => calendarDateSchema.safeParse(value).success },
      },
      { message: '$property must be a YYYY-MM-DD date in the years 2000 to 2999' },
    ),
  );
}

export function InstantField(options: { optional?: boolean; description?: string } = {}) {
  return applyDecorators(
    ApiProperty({ type: Date, required: !options.optional, description: options.description }),
    ValidateIfPresent(options),
    // `value` has already been through class-transformer, so the raw input is read from `obj`.
    Transform(({ obj, key }) => {
      const instant = instantSchema.safeParse((obj as Record<string, unknown>)[key]);
      return instant.success ? new Date(instant.data) : null;
    }),
    IsDate({ message: '$property must be an ISO 8601 date and time with an offset' }),
  );
}

export function TimeZoneField() {
  return applyDecorators(
    ApiProperty({ type: String, example: 'Europe/Rome' }),
    ValidateBy(
      { name: 'isTimeZone', validator: { validate: isTimeZone } },
      { message: '$property must be an IANA time zone' },
    ),
  );
}
