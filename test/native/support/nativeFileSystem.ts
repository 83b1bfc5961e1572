import path from 'node:path';

interface NativeFileSystem {
  FileSystemDirectory: new (uri: string) => {
    createFile(name: string, mimeType: string | null): unknown;
  };
  __resetMockFileSystem(): void;
}

function loadNativeFileSystem(): NativeFileSystem {
  const packagePath = require.resolve('expo-file-system/package.json');
  return jest.requireActual(path.join(packagePath, '../mocks/FileSystem.ts'));
}

/**
 * Returns a replacement for expo-modules-core under which expo-file-system's
 * JavaScript runs on the in-memory native module that the library ships for tests.
 */
export function createExpoModulesCore() {
  Object.assign(globalThis, { expo: { SharedObject: class {} } });
  const fileSystem = loadNativeFileSystem();

  // Unlike the real native modules, the in-memory one does not percent-encode `name`.
  class FileSystemDirectory extends fileSystem.FileSystemDirectory {
    override createFile(name: string, mimeType: string | null) {
      return super.createFile(encodeURIComponent(name), mimeType);
    }
  }

  return {
    requireNativeModule: () => ({ ...fileSystem, FileSystemDirectory }),
  };
}

export function resetFileSystem(): void {
  loadNativeFileSystem().__resetMockFileSystem();
}

export function createCodedError(code: string): Error {
  return Object.assign(new Error(code), { code });
}
