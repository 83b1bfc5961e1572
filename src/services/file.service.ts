export interface TextFile {
  /** Includes the extension. */
  name: string;
  mimeType: string;
  text: string;
}

export interface PickedFile {
  name: string;
  byteCount: number;
  /** Decodes the file as UTF-8. */
  readText(): Promise<string>;
}

export interface PickedDirectory {
  /**
   * Never overwrites: if `file.name` exists, the new file gets a numbered name.
   * Resolves to the name that was written.
   */
  createFile(file: TextFile): Promise<string>;
}

export interface FileService {
  /** Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Resolves to null if the user cancels. */
  pickDirectory(): Promise<PickedDirectory | null>;
  /** Replaces any cached file of the same name. Resolves to the file's URI. */
  writeCacheFile(file: TextFile): Promise<string>;
  /** Deletes every cached file that exporting, printing or picking created. */
  deleteCacheFiles(): Promise<void>;
}
