import type {
  FileService,
  PickedFile,
  TextFile,
} from '../../src/services/file.service';

export interface FakeFilesOptions {
  /** Replaces the default picker, which answers with `setPickedFile`'s value. */
  onPickFile?: FileService['pickFile'];
  onSaveFile?: (file: TextFile) => void;
}

export interface FakeFiles extends FileService {
  /** The files created in a picked directory. */
  savedFiles: TextFile[];
  /** By URI. */
  cachedFiles: Map<string, TextFile>;
  readCacheFile(uri: string): TextFile;
  /** Sets what the file picker returns. Null, the default, cancels it. */
  setPickedFile(file: Pick<TextFile, 'name' | 'text'> | null): void;
}

export function createFakeFiles({
  onPickFile,
  onSaveFile,
}: FakeFilesOptions = {}): FakeFiles {
  const savedFiles: TextFile[] = [];
  const cachedFiles = new Map<string, TextFile>();
  let pickedFile: PickedFile | null = null;

  async function createFile(file: TextFile) {
    savedFiles.push(file);
    onSaveFile?.(file);
    return file.name;
  }

  return {
    savedFiles,
    cachedFiles,
    readCacheFile(uri) {
      const file = cachedFiles.get(uri);
      if (!file) {
        throw new Error(`No cached file has the URI ${uri}`);
      }
      return file;
    },
    setPickedFile(file) {
      pickedFile = file && {
        name: file.name,
        byteCount: new TextEncoder().encode(file.text).length,
        readText: async () => file.text,
      };
    },
    pickFile: onPickFile ?? (async () => pickedFile),
    pickDirectory: async () => ({ createFile }),
    async writeCacheFile(file) {
      const uri = `file:///cache/${encodeURIComponent(file.name)}`;
      cachedFiles.set(uri, file);
      return uri;
    },
    async deleteCacheFiles() {
      cachedFiles.clear();
    },
  };
}
