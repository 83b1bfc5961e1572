import { withTimeout } from 'es-toolkit/promise';
import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../../contexts/ServicesContext';
import type { YearContent } from '../../../domain/insights';
import {
  MAP_IMAGE_SIZE,
  createYearDocument,
} from '../../../export/yearDocument';
import type { PaperSize } from '../../../export/yearDocument/paper';
import { useFailureAlert } from '../../../hooks/useFailureAlert';
import { useSingleFlight } from '../../../hooks/useSingleFlight';
import type { MapHandle } from '../../../services/map.service';

export const SNAPSHOT_TIMEOUT_MS = 10_000;
export const PDF_TIMEOUT_MS = 60_000;

export type ExportTarget = 'share' | 'print';

export interface ExportProgress {
  target: ExportTarget;
  step: 'snapshot' | 'pdf';
}

interface ExportRequest {
  target: ExportTarget;
  content: YearContent;
  paperSize: PaperSize;
  /** Null when the year has no pins, and so no map. */
  map: MapHandle | null;
}

export function useYearExport() {
  const { network, printing, sharing } = useServices();
  const showFailureAlert = useFailureAlert();
  const [progress, setProgress] = useState<ExportProgress | null>(null);
  const [yearWithoutMap, setYearWithoutMap] = useState<number | null>(null);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  /** Resolves to null on failure or timeout, and offline, where Android captures blank tiles. */
  async function takeSnapshot(map: MapHandle): Promise<string | null> {
    if (await network.checkIsOffline()) {
      return null;
    }
    return withTimeout(
      () => map.takeSnapshot(MAP_IMAGE_SIZE),
      SNAPSHOT_TIMEOUT_MS,
    ).catch(() => null);
  }

  /** Resolves to the file's URI, or to null if the user left the screen meanwhile. */
  async function createPdf({ target, content, paperSize, map }: ExportRequest) {
    setYearWithoutMap(null);
    setProgress({ target, step: map ? 'snapshot' : 'pdf' });
    const mapImageUri = map && (await takeSnapshot(map));
    if (!isMountedRef.current) {
      return null;
    }
    setProgress({ target, step: 'pdf' });
    const uri = await withTimeout(
      () =>
        printing.createPdf(createYearDocument(content, mapImageUri, paperSize)),
      PDF_TIMEOUT_MS,
    );
    if (map && mapImageUri === null) {
      setYearWithoutMap(content.insights.year);
    }
    return isMountedRef.current ? uri : null;
  }

  async function openSheet(target: ExportTarget, uri: string) {
    try {
      await (target === 'share'
        ? sharing.shareFile(uri, 'application/pdf')
        : printing.printPdf(uri));
    } catch {
      showFailureAlert(`Couldn’t ${target} the PDF`);
    }
  }

  const exportYear = useSingleFlight(async (request: ExportRequest) => {
    try {
      const uri = await createPdf(request);
      if (uri !== null) {
        // Not awaited: the export is finished, however long the sheet stays open.
        openSheet(request.target, uri);
      }
    } catch {
      showFailureAlert('Couldn’t make the PDF');
    } finally {
      setProgress(null);
    }
  });

  return { exportYear, progress, yearWithoutMap };
}
