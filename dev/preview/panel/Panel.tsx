import type {ReactElement} from 'react';
import type {Runtime} from '../../../src/runtime';
import type {PreviewServices} from '../services/previewServices';
import CueSection from './CueSection';
import HistorySection from './HistorySection';
import NotificationSection from './NotificationSection';
import PermissionSection from './PermissionSection';
import PhoneSection from './PhoneSection';
import PremiumSection from './PremiumSection';
import RunnerSection from './RunnerSection';

interface PanelProps {
  services: PreviewServices;
  runtime: Runtime;
}

const Panel = ({services, runtime}: PanelProps): ReactElement => (
  <aside className="panel" aria-labelledby="panel-title">
    <h1 id="panel-title">Simulator</h1>
    <div className="panel-column">
      <RunnerSection />
      <CueSection />
      <NotificationSection
        onPressAction={services.foregroundService.pressAction}
      />
    </div>
    <div className="panel-column">
      <PermissionSection onAccessChange={services.device.returnToForeground} />
      <PremiumSection
        billing={services.billing}
        onAccountChange={services.device.returnToForeground}
      />
      <HistorySection runtime={runtime} />
      <PhoneSection services={services} />
    </div>
  </aside>
);

export default Panel;
