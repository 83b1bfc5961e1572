import { File } from 'expo-file-system';
import {
  printAsync,
  printToFileAsync,
  type FilePrintOptions,
} from 'expo-print';
import { Platform } from 'react-native';
import type { PdfRequest, PrintService } from '../print.service';
import { hasErrorCode } from './errorCodes';
import { prepareExportFile } from './fileCache';

const PRINT_CANCELLED_CODES = ['ERR_PRINT_INCOMPLETE'];

/** iOS reads the margin only from `margins`, and Android only from `@page`. */
function createPrintOptions({ html, page }: PdfRequest): FilePrintOptions {
  const { width, height, margin } = page;
  if (Platform.OS === 'ios') {
    const margins = {
      top: margin,
      right: margin,
      bottom: margin,
      left: margin,
    };
    return { html, width, height, margins };
  }
  return {
    html: `${html}<style>@page { margin: ${margin}pt; }</style>`,
    // Android accepts only whole points.
    width: Math.round(width),
    height: Math.round(height),
    // The WebView would otherwise apply the system's font scale.
    textZoom: 100,
  };
}

export const printService: PrintService = {
  async createPdf(request) {
    const { uri } = await printToFileAsync(createPrintOptions(request));
    const pdf = prepareExportFile(request.fileName);
    await new File(uri).move(pdf, { overwrite: true });
    return pdf.uri;
  },

  async printPdf(uri) {
    try {
      await printAsync({ uri });
    } catch (error) {
      if (!hasErrorCode(error, PRINT_CANCELLED_CODES)) {
        throw error;
      }
    }
  },
};
