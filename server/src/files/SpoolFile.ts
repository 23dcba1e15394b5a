import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

const ALGORITHM = 'aes-256-ctr';

/**
 * A temporary file that holds an upload while it arrives, so that slow clients use no memory. Its
 * key exists only in this object, which makes a file that a crash leaves behind unreadable.
 */
export class SpoolFile {
  private readonly filePath = path.join(tmpdir(), `bluewren-upload-${randomUUID()}`);
  private readonly key = randomBytes(32);
  private readonly iv = randomBytes(16);

  writeStream(source: Readable): Promise<void> {
    return pipeline(
      source,
      createCipheriv(ALGORITHM, this.key, this.iv),
      createWriteStream(this.filePath, { flags: 'wx', mode: 0o600 }),
    );
  }

  async readBytes(): Promise<Buffer> {
    return createDecipheriv(ALGORITHM, this.key, this.iv).update(await readFile(this.filePath));
  }

  deleteFile(): Promise<void> {
    return rm(this.filePath, { force: true });
  }
}
