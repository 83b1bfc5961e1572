import type { TextFile } from '../../src/services/file.service';
import type {
  PdfRequest,
  PrintService,
} from '../../src/services/print.service';
import type { FakeFiles } from './files';

export interface FakePrinting extends PrintService {
  pdfRequests: PdfRequest[];
  printedFiles: TextFile[];
}

export const PDF_MIME_TYPE = 'application/pdf';

/** The cached "PDF" holds the document's HTML, with the page layout as CSS. */
export function createFakePrinting(
  files: FakeFiles,
  onPrintFile?: (file: TextFile) => void,
): FakePrinting {
  const pdfRequests: PdfRequest[] = [];
  const printedFiles: TextFile[] = [];
  return {
    pdfRequests,
    printedFiles,
    createPdf(request) {
      pdfRequests.push(request);
      const { width, height, margin } = request.page;
      return files.writeCacheFile({
        name: request.fileName,
        mimeType: PDF_MIME_TYPE,
        text: `${request.html}<style>
          @page { size: ${width}pt ${height}pt; margin: ${margin}pt }
          @media screen { html { padding: ${margin}pt } }
        </style>`,
      });
    },
    async printPdf(uri) {
      const file = files.readCacheFile(uri);
      printedFiles.push(file);
      onPrintFile?.(file);
    },
  };
}
