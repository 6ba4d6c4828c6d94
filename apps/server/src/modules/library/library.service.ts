import { Injectable } from '@nestjs/common';
import { LicencesService } from '../catalog/licences.service.js';
import { QuotaService } from '../files/quota.service.js';
import { SyncRecordsRepository } from '../sync/sync-records.repository.js';
import { type Library, toHandout, toMediaItem } from './dto/library.dto.js';
import { LibraryItemsRepository } from './library-items.repository.js';
import { mapLibraryRecords } from './library.mapper.js';

@Injectable()
export class LibraryService {
  constructor(
    private readonly licences: LicencesService,
    private readonly items: LibraryItemsRepository,
    private readonly quota: QuotaService,
    private readonly records: SyncRecordsRepository,
  ) {}

  async getLibrary(ownerId: string): Promise<Library> {
    const [books, items, usedBytes, shelfRecords] = await Promise.all([
      this.licences.getLicences(ownerId),
      this.items.findByOwner(ownerId),
      this.quota.getUsedBytes(ownerId),
      this.records.findShelfRecords(ownerId),
    ]);
    const shelf = mapLibraryRecords(ownerId, shelfRecords);
    return {
      books: books.map((licence) => ({
        ...licence,
        collectionId: shelf.getCollectionId(licence.catalogBookId),
        hidden: shelf.isHidden(licence.catalogBookId),
      })),
      notebooks: shelf.notebooks,
      handouts: items
        .filter(({ file }) => file.kind === 'handout')
        .map((row) => ({ ...toHandout(row), collectionId: shelf.getCollectionId(row.item.id) })),
      media: items.filter(({ file }) => file.kind !== 'handout').map(toMediaItem),
      collections: shelf.collections,
      usedBytes,
    };
  }
}
