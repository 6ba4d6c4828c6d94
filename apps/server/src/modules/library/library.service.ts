import { Injectable } from '@nestjs/common';
import { LicencesService } from '../catalog/licences.service.js';
import { QuotaService } from '../files/quota.service.js';
import { type Library, toHandout, toMediaItem } from './dto/library.dto.js';
import { LibraryItemsRepository } from './library-items.repository.js';

@Injectable()
export class LibraryService {
  constructor(
    private readonly licences: LicencesService,
    private readonly items: LibraryItemsRepository,
    private readonly quota: QuotaService,
  ) {}

  async getLibrary(ownerId: string): Promise<Library> {
    const [books, items, usedBytes] = await Promise.all([
      this.licences.getLicences(ownerId),
      this.items.findByOwner(ownerId),
      this.quota.getUsedBytes(ownerId),
    ]);
    return {
      books,
      notebooks: [],
      handouts: items.filter(({ file }) => file.kind === 'handout').map(toHandout),
      media: items.filter(({ file }) => file.kind !== 'handout').map(toMediaItem),
      collections: [],
      usedBytes,
    };
  }
}
