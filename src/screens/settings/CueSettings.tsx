import type {ReactElement} from 'react';
import ActionRow from '../../components/ActionRow';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import SliderField from '../../components/SliderField';
import SwitchRow from '../../components/SwitchRow';
import {useRuntime} from '../../contexts/RuntimeContext';
import {createPaceCue} from '../../domain/cues/cueSentences';
import {getPaceDefaults} from '../../domain/defaultPace';
import {LIMITS} from '../../domain/limits';
import {useProfileEditor} from '../hooks/useProfileEditor';

const CueSettings = (): ReactElement => {
  const {cueQueue} = useRuntime();
  const {profile, changeProfile} = useProfileEditor();

  const handlePlaySample = () => {
    const {defaultPaceSec, defaultToleranceSec} = getPaceDefaults(profile);
    cueQueue.enqueue([
      createPaceCue(
        'slow',
        defaultPaceSec + 2 * defaultToleranceSec,
        profile.unit,
      ),
    ]);
  };

  return (
    <Card title="Cues">
      <SwitchRow
        label="Voice"
        value={profile.voiceOn}
        onChange={voiceOn => changeProfile({voiceOn})}
      />
      {!profile.voiceOn && (
        <AppText variant="caption">
          Your phone vibrates instead: twice to speed up, three times to slow
          down, once for anything else.
        </AppText>
      )}
      <SwitchRow
        label="Lower other audio during cues"
        value={profile.duckOtherAudio}
        onChange={duckOtherAudio => changeProfile({duckOtherAudio})}
      />
      <SliderField
        label="Time between pace cues"
        valueText={`${profile.cueCooldownSec} s`}
        value={profile.cueCooldownSec}
        range={LIMITS.cueCooldownSec}
        step={5}
        onChange={cueCooldownSec => changeProfile({cueCooldownSec})}
      />
      <SliderField
        label="Milestone every"
        valueText={`${profile.milestoneStep} ${profile.unit}`}
        value={profile.milestoneStep}
        range={LIMITS.milestoneStep}
        step={0.25}
        onChange={milestoneStep => changeProfile({milestoneStep})}
      />
      <AppText variant="caption">
        For quick runs and new plans. A saved plan keeps its own.
      </AppText>
      <SwitchRow
        label="Say pace at milestones"
        value={profile.milestoneIncludesPace}
        onChange={milestoneIncludesPace =>
          changeProfile({milestoneIncludesPace})
        }
      />
      <ActionRow
        icon="volume-high"
        label="Play a sample cue"
        onPress={handlePlaySample}
      />
    </Card>
  );
};

export default CueSettings;
