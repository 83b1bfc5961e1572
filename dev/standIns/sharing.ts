import type { TextFile } from '../../src/services/file.service';
import type { ShareService } from '../../src/services/share.service';
import type { FakeFiles } from './files';

export interface FakeSharing extends ShareService {
  sharedFiles: TextFile[];
}

export function createFakeSharing(
  files: FakeFiles,
  onShareFile?: (file: TextFile) => void,
): FakeSharing {
  const sharedFiles: TextFile[] = [];
  return {
    sharedFiles,
    async shareFile(uri, mimeType) {
      const file = { ...files.readCacheFile(uri), mimeType };
      sharedFiles.push(file);
      onShareFile?.(file);
    },
  };
}
