import type {ReactElement} from 'react';
import type {LocationAccess} from '../../../src/services/permissions';
import SettingCheckbox from './SettingCheckbox';
import SettingSelect from './SettingSelect';

const RESULT_OPTIONS: [LocationAccess, string][] = [
  ['granted', 'Granted'],
  ['denied', 'Not granted'],
  ['blocked', 'Blocked'],
  ['approximate', 'Approximate'],
];

interface PermissionSectionProps {
  onAccessChange: () => void;
}

const PermissionSection = ({
  onAccessChange,
}: PermissionSectionProps): ReactElement => (
  <section>
    <h2>Permissions</h2>
    <SettingSelect
      name="locationAccess"
      label="Location access"
      options={[...RESULT_OPTIONS, ['locationOff', 'Location off']]}
      onChange={onAccessChange}
    />
    <SettingCheckbox
      name="isBackgroundGranted"
      label="Background access"
      onChange={onAccessChange}
    />
    <SettingSelect
      name="locationResult"
      label="Location request"
      options={RESULT_OPTIONS}
    />
    <SettingSelect
      name="backgroundResult"
      label="Background request"
      options={[
        ['granted', 'Granted'],
        ['denied', 'Not granted'],
      ]}
    />
  </section>
);

export default PermissionSection;
