import type {ReactElement} from 'react';
import {View} from 'react-native';
import {sharedStyles, sizes} from '../../theme';
import HoldButton from '../HoldButton';
import RoundButton from '../RoundButton';
import CaptionedControl from './CaptionedControl';

interface RunControlsProps {
  isPaused: boolean;
  isLocked: boolean;
  onLockChange: (isLocked: boolean) => void;
  onPause: () => void;
  onResume: () => void;
  onFinish: () => void;
}

const RunControls = ({
  isPaused,
  isLocked,
  onLockChange,
  onPause,
  onResume,
  onFinish,
}: RunControlsProps): ReactElement => {
  const pauseLabel = isPaused ? 'Resume' : 'Pause';
  return (
    <View style={sharedStyles.columns}>
      <CaptionedControl caption={isLocked ? 'Hold to unlock' : 'Lock'}>
        {isLocked ? (
          <HoldButton
            icon="lock-open"
            tone="accent"
            label="Unlock"
            onComplete={() => onLockChange(false)}
          />
        ) : (
          <RoundButton
            icon="lock"
            tone="plain"
            size={sizes.runButton}
            label="Lock"
            onPress={() => onLockChange(true)}
          />
        )}
      </CaptionedControl>
      <CaptionedControl caption={isLocked ? 'Locked' : pauseLabel}>
        <RoundButton
          icon={isPaused ? 'play' : 'pause'}
          tone="primary"
          size={sizes.runButton}
          label={pauseLabel}
          isDisabled={isLocked}
          onPress={isPaused ? onResume : onPause}
        />
      </CaptionedControl>
      <CaptionedControl caption={isLocked ? 'Locked' : 'Hold to finish'}>
        <HoldButton
          icon="stop"
          tone="danger"
          label="Finish"
          isDisabled={isLocked}
          onComplete={onFinish}
        />
      </CaptionedControl>
    </View>
  );
};

export default RunControls;
