import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import type { FileService, TextFile } from '../file.service';
import { hasErrorCode } from './errorCodes';
import {
  deleteCacheFiles,
  prepareExportFile,
  prepareImportFile,
} from './fileCache';

const PICKER_CANCELLED_CODES = [
  'ERR_FILE_PICKING_CANCELLED', // iOS
  'ERR_PICKER_CANCELLED', // Android
];

/** Deletes `file` if the write fails, so that no partial file remains. */
function writeText(file: File, text: string): void {
  try {
    file.write(text);
  } catch (error) {
    if (file.exists) {
      file.delete();
    }
    throw error;
  }
}

function findUnusedName(directory: Directory, fileName: string): string {
  const { name: stem, ext: extension } = Paths.parse(fileName);
  let candidate = fileName;
  for (let number = 1; new File(directory, candidate).exists; number += 1) {
    candidate = `${stem} (${number})${extension}`;
  }
  return candidate;
}

/** iOS rejects a name that exists. The picker keeps the directory's security scope open. */
function createIosFile(directory: Directory, file: TextFile): string {
  const name = findUnusedName(directory, file.name);
  writeText(directory.createFile(name, file.mimeType), file.text);
  return name;
}

/**
 * An Android document provider always creates a new document, and numbers its
 * name if needed. A local provider's URI ends with that name; a cloud
 * provider's is opaque.
 */
function createAndroidFile(directory: Directory, file: TextFile): string {
  const document = directory.createFile(file.name, file.mimeType);
  writeText(document, file.text);
  const stemIndex = document.name.lastIndexOf(Paths.parse(file.name).name);
  return stemIndex === -1 ? file.name : document.name.slice(stemIndex);
}

export const fileService: FileService = {
  async pickFile() {
    // Providers disagree on the MIME type of JSON, so every type is offered.
    // Copying would read a file of any size before it could be refused.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
    const asset = assets?.[0];
    if (!asset) {
      return null;
    }
    const file = new File(asset.uri);
    if (Platform.OS === 'ios') {
      // The iOS picker makes its own copy in tmp/, outside the cache.
      await file.move(prepareImportFile(), { overwrite: true });
    }
    return {
      name: asset.name,
      byteCount: asset.size ?? file.size,
      readText: () => file.text(),
    };
  },

  async pickDirectory() {
    try {
      const directory = await Directory.pickDirectoryAsync();
      return {
        async createFile(file) {
          return Platform.OS === 'ios'
            ? createIosFile(directory, file)
            : createAndroidFile(directory, file);
        },
      };
    } catch (error) {
      if (hasErrorCode(error, PICKER_CANCELLED_CODES)) {
        return null;
      }
      throw error;
    }
  },

  async writeCacheFile({ name, text }) {
    const file = prepareExportFile(name);
    writeText(file, text);
    return file.uri;
  },

  deleteCacheFiles,
};
