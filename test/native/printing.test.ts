import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { printService } from '../../src/services/native/printing';
import { createCodedError, resetFileSystem } from './support/nativeFileSystem';

jest.mock('expo-modules-core', () =>
  require('./support/nativeFileSystem').createExpoModulesCore(),
);
jest.mock('expo-print', () => ({
  printAsync: jest.fn(),
  printToFileAsync: jest.fn(),
}));

const REQUEST = {
  html: '<p>2026</p>',
  fileName: 'Platenote 2026.pdf',
  page: { width: 595, height: 842, margin: 40 },
};

beforeEach(() => {
  resetFileSystem();
  jest.mocked(printToFileAsync).mockImplementation(async options => {
    const file = new File(Paths.cache, 'Print', 'rendered.pdf');
    file.create({ intermediates: true });
    file.write(options?.html ?? '');
    return { uri: file.uri, numberOfPages: 1 };
  });
});

test('moves the rendered PDF to the requested name', async () => {
  const uri = await printService.createPdf(REQUEST);

  expect(new File(uri)).toMatchObject({ name: REQUEST.fileName, exists: true });
  expect(new Directory(Paths.cache, 'Print').list()).toEqual([]);
});

test('replaces an earlier PDF of the same name', async () => {
  await printService.createPdf(REQUEST);

  const uri = await printService.createPdf({ ...REQUEST, html: '<p>new</p>' });

  expect(await new File(uri).text()).toContain('<p>new</p>');
});

test('sets the margin in the one way that the platform reads', async () => {
  await printService.createPdf(REQUEST);

  expect(printToFileAsync).toHaveBeenLastCalledWith({
    width: 595,
    height: 842,
    ...(Platform.OS === 'ios'
      ? {
          html: REQUEST.html,
          margins: { top: 40, right: 40, bottom: 40, left: 40 },
        }
      : {
          html: '<p>2026</p><style>@page { margin: 40pt; }</style>',
          textZoom: 100,
        }),
  });
});

test('resolves when the user cancels the print sheet', async () => {
  jest
    .mocked(printAsync)
    .mockRejectedValue(createCodedError('ERR_PRINT_INCOMPLETE'));

  await expect(printService.printPdf('file:///a.pdf')).resolves.toBeUndefined();
});

test('rejects when the print job fails', async () => {
  const error = createCodedError('ERR_PRINTING_JOB_FAILED');
  jest.mocked(printAsync).mockRejectedValue(error);

  await expect(printService.printPdf('file:///a.pdf')).rejects.toBe(error);
});
