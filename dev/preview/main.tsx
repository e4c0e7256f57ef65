import {createRoot} from 'react-dom/client';
import {Provider} from 'react-redux';
import App from '../../src/App';
import {type Runtime, startRuntime} from '../../src/runtime';
import PhoneFrame from './frame/PhoneFrame';
import Panel from './panel/Panel';
import {createPreviewServices} from './services/previewServices';
import {selectRunTarget} from './services/runTarget';
import {createPreviewStore} from './state/previewStore';

function startPreview(): void {
  const previewStore = createPreviewStore();
  const services = createPreviewServices(previewStore, () =>
    selectRunTarget(runtime.store.getState()),
  );
  const runtime: Runtime = startRuntime(services);

  createRoot(document.getElementById('root') as HTMLElement).render(
    <Provider store={previewStore}>
      <PhoneFrame>
        <App runtime={runtime} />
      </PhoneFrame>
      <Panel services={services} runtime={runtime} />
    </Provider>,
  );
}

// Two tabs would write conflicting entries to the database journal, so one tab
// holds this lock until it closes.
void navigator.locks.request('evenstride-preview', () => {
  startPreview();
  return new Promise(() => {});
});
