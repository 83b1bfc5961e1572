import { Directory, File, Paths } from 'expo-file-system';

const EXPORTS_DIRECTORY = 'Exports';
const IMPORTS_DIRECTORY = 'Imports';

/** expo-print renders here, and leaves the file if rendering fails. */
const PRINT_DIRECTORY = 'Print';

function prepareCacheFile(directoryName: string, fileName: string): File {
  const directory = new Directory(Paths.cache, directoryName);
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

/** Returns the location for a file to share. Android can share only from the cache. */
export function prepareExportFile(fileName: string): File {
  return prepareCacheFile(EXPORTS_DIRECTORY, fileName);
}

/** Returns the location for the copy of a picked file. Each pick replaces the last. */
export function prepareImportFile(): File {
  return prepareCacheFile(IMPORTS_DIRECTORY, 'picked-file');
}

export async function deleteCacheFiles(): Promise<void> {
  for (const name of [EXPORTS_DIRECTORY, IMPORTS_DIRECTORY, PRINT_DIRECTORY]) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) {
      directory.delete();
    }
  }
}
