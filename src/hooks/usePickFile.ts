import { useServices } from '../contexts/ServicesContext';
import type { PickedFile } from '../services/file.service';
import { useSingleFlight } from './useSingleFlight';

/** Returns a function that opens the file picker and passes the chosen file to `onPick`. */
export function usePickFile(onPick: (file: PickedFile) => void): () => void {
  const { alerts, files } = useServices();
  return useSingleFlight(async () => {
    try {
      const file = await files.pickFile();
      if (file) {
        onPick(file);
      }
    } catch {
      alerts.showAlert({
        title: 'Couldn’t open the file',
        message: 'Check that it has finished downloading, then try again.',
        dismissLabel: 'OK',
      });
    }
  });
}
