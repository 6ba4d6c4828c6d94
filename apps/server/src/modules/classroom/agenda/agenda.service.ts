import { Injectable } from '@nestjs/common';
import { sortBy } from 'es-toolkit';
import { addDays, toCalendarDate } from '../../../common/calendar-dates.js';
import { ApiException } from '../../../common/errors/api-exception.js';
import { LIMITS } from '../../../common/limits.js';
import { AccessService } from '../../access/access.service.js';
import { AgendaRepository } from './agenda.repository.js';
import type { Agenda, AgendaQuery } from './dto/agenda.dto.js';

function assertValidRange({ startDate, endDate }: AgendaQuery): void {
  if (endDate < startDate || endDate >= addDays(startDate, LIMITS.agendaMaxDays)) {
    throw ApiException.createInvalidFields({
      endDate: `startDate ${startDate} to endDate ${endDate} must span 1 to ${LIMITS.agendaMaxDays} days`,
    });
  }
}

@Injectable()
export class AgendaService {
  constructor(
    private readonly access: AccessService,
    private readonly agenda: AgendaRepository,
  ) {}

  async getAgenda(viewerId: string, query: AgendaQuery): Promise<Agenda> {
    assertValidRange(query);
    await this.assertFilterAccess(viewerId, query);

    const items = (await this.agenda.findMessages(viewerId, query)).map((message) => ({
      date: message.homework?.dueDate ?? toCalendarDate(new Date(message.sentAt), query.timeZone),
      message,
    }));
    return { items: sortBy(items, ['date']) };
  }

  private async assertFilterAccess(
    viewerId: string,
    { classId, groupId }: AgendaQuery,
  ): Promise<void> {
    const audienceId = groupId ?? classId;
    if (!audienceId) return;
    const audience = { classId, audienceId, audienceType: groupId ? 'group' : 'class' } as const;
    await this.access.requirePermission(viewerId, 'audience.read', audience);
  }
}
