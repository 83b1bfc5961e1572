import { createRoot } from 'react-dom/client';
import { createPreview } from './preview/createPreview';
import { PreviewPage } from './preview/PreviewPage';

const container = document.getElementById('root');
if (!container) {
  throw new Error('index.html has no element with the id "root"');
}

createPreview().then(
  preview => createRoot(container).render(<PreviewPage preview={preview} />),
  (error: Error) => {
    container.textContent = `The preview could not start. ${error.message}`;
  },
);
