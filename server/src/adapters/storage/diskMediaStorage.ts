import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { MediaStorage } from './MediaStorage.ts';

export function createDiskMediaStorage(mediaDirectory: string): MediaStorage {
  // The two-character prefix bounds the entry count of each directory.
  const getDirectoryPath = (mediaId: string) => path.resolve(mediaDirectory, mediaId.slice(0, 2), mediaId);
  const getFilePath = (mediaId: string, fileName: string) => path.join(getDirectoryPath(mediaId), fileName);

  async function createDirectory(mediaId: string) {
    await mkdir(getDirectoryPath(mediaId), { recursive: true });
  }

  return {
    getFilePath,
    createDirectory,
    async writeFile(mediaId, fileName, content) {
      await createDirectory(mediaId);
      await writeFile(getFilePath(mediaId, fileName), content);
    },
    deleteFiles: (mediaId) => rm(getDirectoryPath(mediaId), { recursive: true, force: true }),
  };
}
