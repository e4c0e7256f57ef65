import type {ReactElement} from 'react';
import type {FakeBilling} from '../../standIns/fakeBilling';
import SettingSelect from './SettingSelect';

interface PremiumSectionProps {
  billing: FakeBilling;
  /** Called after a change for which the store sends no event. */
  onAccountChange: () => void;
}

const PremiumSection = ({
  billing,
  onAccountChange,
}: PremiumSectionProps): ReactElement => (
  <section>
    <h2>Store and network</h2>
    <SettingSelect
      name="billingMode"
      label="Store outcome"
      options={[
        ['succeed', 'Succeeds'],
        ['cancel', 'Cancelled'],
        ['pending', 'Pending'],
        ['refuse', 'Refused'],
        ['offline', 'Offline'],
        ['slow', 'Slow'],
      ]}
    />
    <div className="panel-buttons" role="group" aria-label="Subscription">
      <button onClick={billing.approvePendingPurchase}>Approve pending</button>
      <button onClick={billing.renewSubscription}>Renew</button>
      <button onClick={() => billing.lapseSubscription().then(onAccountChange)}>
        Lapse
      </button>
      <button
        onClick={() => billing.refundSubscription().then(onAccountChange)}>
        Refund
      </button>
    </div>
    <SettingSelect
      name="summaryNetwork"
      label="Summary network"
      options={[
        ['online', 'Online'],
        ['offline', 'Offline'],
        ['timeout', 'Timeout'],
        ['serverError', 'Server error'],
      ]}
    />
  </section>
);

export default PremiumSection;
