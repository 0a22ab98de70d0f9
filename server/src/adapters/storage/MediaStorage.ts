/** Holds the files of each media row, such as the sizes of an image. */
export interface MediaStorage {
  getFilePath(mediaId: string, fileName: string): string;
  /** Creates the directory of `mediaId`, for a caller that streams to `getFilePath`. */
  createDirectory(mediaId: string): Promise<void>;
  writeFile(mediaId: string, fileName: string, content: Buffer): Promise<void>;
  deleteFiles(mediaId: string): Promise<void>;
}
