import { Module } from '@nestjs/common';
import { AccessService } from './access.service.js';
import { ClassAccessRepository } from './class-access.repository.js';
import { FileAccessRepository } from './file-access.repository.js';
import { ThreadAccessRepository } from './thread-access.repository.js';

@Module({
  providers: [AccessService, ClassAccessRepository, FileAccessRepository, ThreadAccessRepository],
  exports: [AccessService],
})
export class AccessModule {}
