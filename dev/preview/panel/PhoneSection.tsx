import type {ReactElement} from 'react';
import {useDispatch} from 'react-redux';
import {reinstallApp, resetPreview} from '../services/installation';
import type {PreviewServices} from '../services/previewServices';
import SettingCheckbox from './SettingCheckbox';
import SettingSelect from './SettingSelect';

interface PhoneSectionProps {
  services: PreviewServices;
}

const PhoneSection = ({services}: PhoneSectionProps): ReactElement => {
  const dispatch = useDispatch();
  return (
    <section>
      <h2>Phone</h2>
      <SettingSelect
        name="frameSize"
        label="Screen size"
        options={[
          ['small', '360 × 640'],
          ['medium', '390 × 844'],
          ['large', '430 × 932'],
        ]}
      />
      <SettingCheckbox name="isWriteFailing" label="Database writes fail" />
      <SettingCheckbox name="isOpenFailing" label="Database fails to open" />
      <div className="panel-buttons">
        <button onClick={() => reinstallApp(services, dispatch)}>
          Reinstall
        </button>
        <button onClick={resetPreview}>Reset to a fresh install</button>
      </div>
    </section>
  );
};

export default PhoneSection;
