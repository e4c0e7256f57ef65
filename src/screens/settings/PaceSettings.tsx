import type {ReactElement} from 'react';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import PickerField from '../../components/PickerField';
import SliderField from '../../components/SliderField';
import {getPaceDefaults} from '../../domain/defaultPace';
import {UNIT_LABELS} from '../../domain/format';
import {LIMITS} from '../../domain/limits';
import {useProfileEditor} from '../hooks/useProfileEditor';
import DefaultPaceField from './DefaultPaceField';

const PaceSettings = (): ReactElement => {
  const {profile, changeProfile, changePaceDefaults} = useProfileEditor();
  const defaults = getPaceDefaults(profile);

  return (
    <Card>
      <PickerField
        label="Unit"
        options={UNIT_LABELS}
        value={profile.unit}
        onChange={unit => changeProfile({unit})}
      />
      <AppText variant="strong">Default pace</AppText>
      <DefaultPaceField
        key={profile.unit}
        unit={profile.unit}
        paceSec={defaults.defaultPaceSec}
        onChange={defaultPaceSec => changePaceDefaults({defaultPaceSec})}
      />
      <SliderField
        label="Default tolerance"
        valueText={`±${defaults.defaultToleranceSec} s`}
        value={defaults.defaultToleranceSec}
        range={LIMITS.toleranceSec}
        step={1}
        onChange={defaultToleranceSec =>
          changePaceDefaults({defaultToleranceSec})
        }
      />
    </Card>
  );
};

export default PaceSettings;
