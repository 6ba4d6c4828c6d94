import { mkdirSync, mkdtempSync, renameSync, rmSync, symlinkSync } from 'node:fs';
import { devNull, tmpdir } from 'node:os';
import { join } from 'node:path';

/** A storage directory behind a symbolic link. Unlike a permission, a broken link also stops root. */
export class StorageVolume {
  private readonly directory = mkdtempSync(join(tmpdir(), 'deskleaf-storage-'));
  private readonly contentDirectory = join(this.directory, 'content');
  readonly path = join(this.directory, 'link');

  constructor() {
    mkdirSync(this.contentDirectory);
    this.attach();
  }

  attach(): void {
    this.replaceLink(this.contentDirectory);
  }

  /** Makes every operation on a path below `path` fail with ENOTDIR. */
  detach(): void {
    this.replaceLink(devNull);
  }

  remove(): void {
    rmSync(this.directory, { recursive: true });
  }

  private replaceLink(targetPath: string): void {
    const temporaryPath = `${this.path}.new`;
    symlinkSync(targetPath, temporaryPath);
    renameSync(temporaryPath, this.path);
  }
}
