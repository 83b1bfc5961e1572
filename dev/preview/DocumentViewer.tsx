import { useEffect, useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import type { TextFile } from '../../src/services/file.service';
import { downloadFile } from './browserFiles';
import './documentViewer.css';

interface DocumentViewerProps {
  /** `file.text` is HTML. */
  file: TextFile;
  onClose: () => void;
}

/** The width of an A4 page. */
const PAGE_WIDTH_PX = 794;

/** Stands in for the print and share sheets. The browser's print dialog saves the PDF. */
export function DocumentViewer({ file, onClose }: DocumentViewerProps) {
  const dialogRef = useRef<HTMLDialogElement>(null);
  const frameRef = useRef<HTMLIFrameElement>(null);
  const scale = Math.min(1, useWindowDimensions().width / PAGE_WIDTH_PX);

  useEffect(() => dialogRef.current?.showModal(), []);

  function downloadHtml() {
    downloadFile({
      name: file.name.replace(/\.pdf$/, '.html'),
      mimeType: 'text/html',
      text: file.text,
    });
  }

  return (
    <dialog
      ref={dialogRef}
      className="document-viewer"
      aria-label={file.name}
      onClose={onClose}
    >
      <header>
        <h2>{file.name}</h2>
        <button type="button" onClick={onClose}>
          Close
        </button>
        <button type="button" onClick={downloadHtml}>
          Download
        </button>
        <button
          type="button"
          className="primary"
          onClick={() => frameRef.current?.contentWindow?.print()}
        >
          Print
        </button>
      </header>
      <iframe
        ref={frameRef}
        title={file.name}
        srcDoc={file.text}
        style={{ width: PAGE_WIDTH_PX, zoom: scale }}
      />
    </dialog>
  );
}
