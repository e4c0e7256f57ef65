import type {ChangeEvent, ReactElement} from 'react';
import {useSetting} from '../state/hooks';
import type {Settings} from '../state/settingsSlice';

interface SettingSelectProps<Name extends keyof Settings> {
  name: Name;
  label: string;
  options: [value: Settings[Name], label: string][];
  onChange?: () => void;
}

const SettingSelect = <Name extends keyof Settings>({
  name,
  label,
  options,
  onChange,
}: SettingSelectProps<Name>): ReactElement => {
  const [value, setValue] = useSetting(name);

  const handleChange = ({target}: ChangeEvent<HTMLSelectElement>) => {
    const option = options[target.selectedIndex];
    if (option) {
      setValue(option[0]);
      onChange?.();
    }
  };

  return (
    <div className="panel-row">
      <label htmlFor={name}>{label}</label>
      <select id={name} value={String(value)} onChange={handleChange}>
        {options.map(([optionValue, optionLabel]) => (
          <option key={optionLabel} value={String(optionValue)}>
            {optionLabel}
          </option>
        ))}
      </select>
    </div>
  );
};

export default SettingSelect;
