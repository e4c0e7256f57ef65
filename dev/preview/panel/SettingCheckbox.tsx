import type {ChangeEvent, ReactElement} from 'react';
import {useSetting} from '../state/hooks';
import type {Settings} from '../state/settingsSlice';

interface SettingCheckboxProps {
  name: Extract<keyof Settings, `is${string}`>;
  label: string;
  onChange?: () => void;
}

const SettingCheckbox = ({
  name,
  label,
  onChange,
}: SettingCheckboxProps): ReactElement => {
  const [isChecked, setIsChecked] = useSetting(name);

  const handleChange = ({target}: ChangeEvent<HTMLInputElement>) => {
    setIsChecked(target.checked);
    onChange?.();
  };

  return (
    <label className="panel-row">
      {label}
      <input type="checkbox" checked={isChecked} onChange={handleChange} />
    </label>
  );
};

export default SettingCheckbox;
