import { ApiProperty } from '@nestjs/swagger';
import { UuidField } from '../../../../common/validation/field.decorators.js';
import {
  CalendarDateField,
  TimeZoneField,
} from '../../../../common/validation/time-field.decorators.js';
import { Message } from '../../messages/dto/message.dto.js';

export class AgendaQuery {
  @CalendarDateField()
  startDate!: string;

  @CalendarDateField()
  endDate!: string;

  @TimeZoneField()
  timeZone!: string;

  @UuidField({ optional: true })
  classId?: string;

  @UuidField({ optional: true })
  groupId?: string;
}

export class AgendaItem {
  @ApiProperty({ format: 'date', description: 'The due date, or the day sent in timeZone.' })
  date!: string;

  @ApiProperty()
  message!: Message;
}

export class Agenda {
  @ApiProperty({ type: [AgendaItem], description: 'Ordered by date, then by sentAt.' })
  items!: AgendaItem[];
}
