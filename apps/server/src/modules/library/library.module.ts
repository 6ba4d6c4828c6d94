import { Module } from '@nestjs/common';
import { CatalogModule } from '../catalog/catalog.module.js';
import { FilesModule } from '../files/files.module.js';
import { SyncModule } from '../sync/sync.module.js';
import { HandoutsController } from './handouts.controller.js';
import { LibraryItemsRepository } from './library-items.repository.js';
import { LibraryItemsService } from './library-items.service.js';
import { LibraryController } from './library.controller.js';
import { LibraryService } from './library.service.js';
import { MediaController } from './media.controller.js';

@Module({
  imports: [CatalogModule, FilesModule, SyncModule],
  controllers: [LibraryController, HandoutsController, MediaController],
  providers: [LibraryItemsRepository, LibraryItemsService, LibraryService],
  exports: [LibraryItemsRepository],
})
export class LibraryModule {}
