import { Module } from '@nestjs/common';
import { AttemptsModule } from '../attempts/attempts.module.js';
import { EventsModule } from '../events/events.module.js';
import { BooksRepository } from './books.repository.js';
import { BooksService } from './books.service.js';
import { CatalogController } from './catalog.controller.js';
import { LicencesRepository } from './licences.repository.js';
import { LicencesService } from './licences.service.js';

@Module({
  imports: [AttemptsModule, EventsModule],
  controllers: [CatalogController],
  providers: [BooksRepository, BooksService, LicencesRepository, LicencesService],
  exports: [BooksRepository, LicencesService],
})
export class CatalogModule {}
