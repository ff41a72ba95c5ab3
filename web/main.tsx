import { createRoot } from 'react-dom/client';

import App from '../App';
import { DocumentSync } from '../src/platform/web/DocumentSync';
import { webServices } from '../src/platform/web/services';

createRoot(document.getElementById('root') as HTMLElement).render(
  <App services={webServices()}>
    <DocumentSync />
  </App>,
);
