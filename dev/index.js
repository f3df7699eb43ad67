import { registerRootComponent } from 'expo';
import { Suspense, use } from 'react';

import App from '../App';
import PhoneFrame from './PhoneFrame';
import PreviewPanel from './PreviewPanel';
import { openPreviewStore } from './previewData';
import { createPreviewServices } from './services/previewServices';
import { simulateFontScale } from './simulateFontScale';

simulateFontScale();

const servicesPromise = openPreviewStore().then(createPreviewServices);

function PreviewApp() {
  return <App services={use(servicesPromise)} />;
}

function Preview() {
  return (
    <PhoneFrame sidePanel={<PreviewPanel />}>
      <Suspense>
        <PreviewApp />
      </Suspense>
    </PhoneFrame>
  );
}

registerRootComponent(Preview);
