import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

export interface FileStore {
  save(name: string, bytes: Buffer): Promise<void>;
  /** Undefined when there is no such file. */
  read(name: string): Promise<Buffer | undefined>;
  /** Removing a missing file is no error. */
  remove(name: string): Promise<void>;
}

const PLAIN_NAME = /^[\w-]{1,100}\.\w{1,5}$/;

export function diskFileStore(directory: string): FileStore {
  function pathOf(name: string): string {
    if (!PLAIN_NAME.test(name)) throw new Error('Not a plain file name');
    return join(directory, name);
  }

  return {
    async save(name, bytes): Promise<void> {
      await mkdir(directory, { recursive: true });
      await writeFile(pathOf(name), bytes, { flush: true });
    },
    async read(name): Promise<Buffer | undefined> {
      if (!PLAIN_NAME.test(name)) return undefined;
      try {
        return await readFile(pathOf(name));
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT')
          return undefined;
        throw error;
      }
    },
    async remove(name): Promise<void> {
      await rm(pathOf(name), { force: true });
    },
  };
}
