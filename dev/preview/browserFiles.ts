import type { PickedFile, TextFile } from '../../src/services/file.service';

export function downloadFile({ name, mimeType, text }: TextFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

export function pickBrowserFile(): Promise<PickedFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.hidden = true;
  document.body.append(input);
  return new Promise(resolve => {
    function finishPicking() {
      const file = input.files?.[0];
      input.remove();
      resolve(
        file
          ? {
              name: file.name,
              byteCount: file.size,
              readText: () => file.text(),
            }
          : null,
      );
    }
    input.addEventListener('change', finishPicking);
    input.addEventListener('cancel', finishPicking);
    input.click();
  });
}
