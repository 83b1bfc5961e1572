import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { fileService } from '../../src/services/native/files';
import { createCodedError, resetFileSystem } from './support/nativeFileSystem';

jest.mock('expo-modules-core', () =>
  require('./support/nativeFileSystem').createExpoModulesCore(),
);
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const BACKUP = {
  name: 'Platenote backup.json',
  mimeType: 'application/json',
  text: '{"name":"Café 🍜"}',
};

function createFile(uri: string, text: string): File {
  const file = new File(uri);
  file.create({ intermediates: true });
  file.write(text);
  return file;
}

function listFiles(directory: Directory): string[] {
  return directory
    .list()
    .flatMap(entry => (entry instanceof File ? entry.name : listFiles(entry)));
}

async function pickEmptyDirectory() {
  const directory = new Directory('file:///picked');
  directory.create({ intermediates: true });
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);
  return { directory, picked: (await fileService.pickDirectory())! };
}

async function pickBackup(size?: number) {
  const file = createFile('file:///tmp/Inbox/backup.json', BACKUP.text);
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: file.uri, name: BACKUP.name, size, lastModified: 0 }],
  });
  return { file, picked: (await fileService.pickFile())! };
}

function failWritesPartway() {
  const { write } = File.prototype;
  jest.spyOn(File.prototype, 'write').mockImplementation(function (this: File) {
    write.call(this, '{"na');
    throw new Error('No space left on device');
  });
}

afterEach(() => {
  jest.restoreAllMocks();
  resetFileSystem();
});

describe('pickDirectory', () => {
  test('writes the file and returns its name', async () => {
    const { directory, picked } = await pickEmptyDirectory();

    const name = await picked.createFile(BACKUP);

    expect(directory.list()).toHaveLength(1);
    expect(name).toBe(BACKUP.name);
    expect(await (directory.list()[0] as File).text()).toBe(BACKUP.text);
  });

  test('leaves no partial file after a failed write', async () => {
    const { directory, picked } = await pickEmptyDirectory();
    failWritesPartway();

    await expect(picked.createFile(BACKUP)).rejects.toThrow('No space left');
    expect(listFiles(directory)).toEqual([]);
  });

  test('resolves to null when the user cancels', async () => {
    const code =
      Platform.OS === 'ios'
        ? 'ERR_FILE_PICKING_CANCELLED'
        : 'ERR_PICKER_CANCELLED';
    jest
      .spyOn(Directory, 'pickDirectoryAsync')
      .mockRejectedValue(createCodedError(code));

    expect(await fileService.pickDirectory()).toBeNull();
  });

  test('rejects with any other picker error', async () => {
    const error = createCodedError('ERR_PICKING_IN_PROGRESS');
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(error);

    await expect(fileService.pickDirectory()).rejects.toBe(error);
  });

  test('numbers the name on iOS instead of overwriting', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    const { directory, picked } = await pickEmptyDirectory();
    const first = createFile(new File(directory, BACKUP.name).uri, 'first');
    createFile(new File(directory, 'Platenote backup (1).json').uri, 'second');

    expect(await picked.createFile(BACKUP)).toBe('Platenote backup (2).json');
    expect(await first.text()).toBe('first');
  });

  test.each([
    [
      'primary%3ADocs%2FPlatenote%20backup%20(1).json',
      'Platenote backup (1).json',
    ],
    ['1A2B-3C4D%3APlatenote%20backup.json', BACKUP.name],
    ['acc%3D1%3Bdoc%3D42', BACKUP.name],
  ])('names the Android document %s "%s"', async (documentId, expectedName) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const { directory, picked } = await pickEmptyDirectory();
    const uri = `content://provider/tree/root/document/${documentId}`;
    jest.spyOn(directory, 'createFile').mockReturnValue(createFile(uri, ''));

    expect(await picked.createFile(BACKUP)).toBe(expectedName);
  });
});

describe('pickFile', () => {
  test('returns the name, size and text', async () => {
    const { picked } = await pickBackup(1234);

    expect(picked).toMatchObject({ name: BACKUP.name, byteCount: 1234 });
    expect(await picked.readText()).toBe(BACKUP.text);
  });

  test('measures the file when the provider reports no size', async () => {
    const { picked } = await pickBackup();

    expect(picked.byteCount).toBe(Buffer.byteLength(BACKUP.text));
  });

  test('resolves to null when the user cancels', async () => {
    jest
      .mocked(getDocumentAsync)
      .mockResolvedValue({ canceled: true, assets: null });

    expect(await fileService.pickFile()).toBeNull();
  });
});

describe('the cache', () => {
  test('replaces a file of the same name', async () => {
    await fileService.writeCacheFile(BACKUP);

    const uri = await fileService.writeCacheFile({ ...BACKUP, text: '{}' });

    expect(await new File(uri).text()).toBe('{}');
  });

  test('deletes exported and rendered files, and no others', async () => {
    await fileService.writeCacheFile(BACKUP);
    createFile(`${Paths.cache.uri}Print/unfinished.pdf`, '%PDF');
    createFile(`${Paths.cache.uri}map-tiles`, 'tiles');

    await fileService.deleteCacheFiles();

    expect(listFiles(Paths.cache)).toEqual(['map-tiles']);
  });

  test('deletes the copy that the iOS picker made', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    const { file } = await pickBackup();

    await fileService.deleteCacheFiles();

    expect(file.exists).toBe(false);
    expect(listFiles(Paths.cache)).toEqual([]);
  });

  test('keeps the original that the Android picker returned', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const { file } = await pickBackup();

    await fileService.deleteCacheFiles();

    expect(file.exists).toBe(true);
  });
});
