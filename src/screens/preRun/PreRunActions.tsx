import type {ReactElement} from 'react';
import {View} from 'react-native';
import Button from '../../components/Button';
import {useRuntime} from '../../contexts/RuntimeContext';
import type {PreRun} from '../../store/preRunSlice';
import {sharedStyles} from '../../theme';
import {START_ACCURACY_M} from './GpsRing';

interface PreRunActionsProps {
  preRun: PreRun;
}

const PreRunActions = ({
  preRun: {status, accuracyM},
}: PreRunActionsProps): ReactElement => {
  const {preRunTask} = useRuntime();
  const isAccurate = accuracyM !== null && accuracyM <= START_ACCURACY_M;
  return (
    <>
      {!isAccurate && (
        <Button
          tone="plain"
          label="Start anyway"
          onPress={preRunTask.startRun}
        />
      )}
      <View style={sharedStyles.columns}>
        <Button
          tone="plain"
          label="Wait"
          isDisabled={status === 'waiting'}
          onPress={preRunTask.holdStart}
          style={sharedStyles.fill}
        />
        <Button
          label="Start"
          isDisabled={!isAccurate}
          onPress={preRunTask.startRun}
          style={sharedStyles.fill}
        />
      </View>
    </>
  );
};

export default PreRunActions;
