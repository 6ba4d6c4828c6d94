import { Controller, Get } from '@nestjs/common';
import { ApiOkResponse, ApiProperty } from '@nestjs/swagger';
import { Pool } from 'pg';
import { Public } from '../../common/decorators/access.decorators.js';
import { ApiErrors } from '../../common/decorators/api-errors.decorator.js';
import { ApiException } from '../../common/errors/api-exception.js';
import { assertDatabaseReachable } from '../../database/database.js';

class Health {
  @ApiProperty({ enum: ['ok'] })
  status!: 'ok';
}

@Controller('health')
export class HealthController {
  constructor(private readonly pool: Pool) {}

  @Public()
  @Get()
  @ApiOkResponse({ type: Health })
  @ApiErrors({ 503: ['service_unavailable'] })
  async getHealth(): Promise<Health> {
    await assertDatabaseReachable(this.pool).catch(() => {
      throw ApiException.createServiceUnavailable();
    });
    return { status: 'ok' };
  }
}
