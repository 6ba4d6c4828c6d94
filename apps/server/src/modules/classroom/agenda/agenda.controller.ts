import { Controller, Get, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import type { AuthenticatedUser } from '../../../common/authenticated-user.js';
import { CurrentUser } from '../../../common/decorators/access.decorators.js';
import { ApiErrors } from '../../../common/decorators/api-errors.decorator.js';
import { AgendaService } from './agenda.service.js';
import { Agenda, AgendaQuery } from './dto/agenda.dto.js';

@Controller('agenda')
export class AgendaController {
  constructor(private readonly agenda: AgendaService) {}

  @Get()
  @ApiOkResponse({ type: Agenda })
  @ApiErrors({ 404: ['not_found'], 422: ['validation_failed'] })
  getAgenda(@CurrentUser() user: AuthenticatedUser, @Query() query: AgendaQuery): Promise<Agenda> {
    return this.agenda.getAgenda(user.id, query);
  }
}
