import { createRoot } from 'react-dom/client';

import App from '../App';
import { DocumentSync } from '../src/platform/web/DocumentSync';
import { ReleaseKeeper } from '../src/platform/web/ReleaseKeeper';
import { preloadFirstScreen } from '../src/platform/web/firstScreen';
import { webServices } from '../src/platform/web/services';

// If this fails, the screen asks again and says so itself.
preloadFirstScreen().catch(() => undefined);

createRoot(document.getElementById('root') as HTMLElement).render(
  <App services={webServices()}>
    <DocumentSync />
    <ReleaseKeeper />
  </App>,
);
