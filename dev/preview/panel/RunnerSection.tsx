import type {ReactElement} from 'react';
import RunnerPaceField from './RunnerPaceField';
import SettingCheckbox from './SettingCheckbox';
import SettingSelect from './SettingSelect';
import TrackFileField from './TrackFileField';

const TIME_SCALES = [1, 2, 5, 10, 30, 60];

const RunnerSection = (): ReactElement => (
  <section>
    <h2>Runner</h2>
    <RunnerPaceField />
    <SettingCheckbox name="isStandingStill" label="Stand still" />
    <SettingSelect
      name="timeScale"
      label="Time speed-up"
      options={TIME_SCALES.map(scale => [scale, `${scale}×`])}
    />
    <SettingSelect
      name="noiseScale"
      label="GPS noise"
      options={[
        [0, 'None'],
        [0.5, 'Low'],
        [1, 'Typical'],
        [2, 'High'],
      ]}
    />
    <SettingSelect
      name="gpsSignal"
      label="GPS signal"
      options={[
        ['good', 'Good'],
        ['weak', 'Weak'],
        ['lost', 'Lost'],
      ]}
    />
    <TrackFileField />
  </section>
);

export default RunnerSection;
