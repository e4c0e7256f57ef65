import type {ReactElement} from 'react';
import AppText from '../../components/AppText';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import WorkoutCard from '../../components/WorkoutCard';
import {useRuntime} from '../../contexts/RuntimeContext';
import {useAppSelector} from '../../store/hooks';
import {selectIsTracking} from '../../store/selectors';
import {useHardwareBack} from '../hooks/useHardwareBack';
import LocationAccessNotice from '../sections/LocationAccessNotice';
import GpsRing from './GpsRing';
import PreRunActions from './PreRunActions';

const PreRunScreen = (): ReactElement | null => {
  const {preRunTask, services} = useRuntime();
  const preRun = useAppSelector(state => state.preRun);
  const isTracking = useAppSelector(selectIsTracking);
  const isVoiceOn = useAppSelector(state => state.profile.voiceOn);
  const canTrackInBackground = useAppSelector(
    state => state.locationAccess.canTrackInBackground,
  );
  useHardwareBack(preRunTask.cancelStart);

  if (!preRun) {
    return null;
  }

  const handleOpenSettings = () => {
    preRunTask.holdStart();
    services.permissions.openAppSettings();
  };

  return (
    <Screen
      header={
        <ScreenHeader title="Get ready" onBack={preRunTask.cancelStart} />
      }
      footer={isTracking && <PreRunActions preRun={preRun} />}>
      {preRun.status === 'needsAccess' && (
        <LocationAccessNotice onRetry={preRunTask.startSearch} />
      )}
      {preRun.status === 'timedOut' && (
        <Notice
          icon="satellite-dish"
          title="No GPS signal"
          message="Your run has not started. Move outside, with a clear view of the sky."
          actions={[{label: 'Try again', onPress: preRunTask.startSearch}]}
        />
      )}
      {isTracking && (
        <>
          <GpsRing preRun={preRun} />
          <AppText isCentered>
            {preRun.status === 'waiting'
              ? "Start when you're ready."
              : 'Pocket your phone. The run starts by itself.'}
          </AppText>
        </>
      )}
      {isTracking && !canTrackInBackground && (
        <Notice
          title="Tracking can stop in the background"
          message="To be safe with the screen locked, set location to “Always” or “Allow all the time”."
          actions={[{label: 'Open settings', onPress: handleOpenSettings}]}
        />
      )}
      {isVoiceOn && !preRun.isSpeechAvailable && (
        <Notice
          icon="volume-xmark"
          title="No speech engine"
          message="Cues will vibrate instead. To hear them, install an English text-to-speech voice in your phone's settings."
        />
      )}
      <WorkoutCard workout={preRun.workout} />
    </Screen>
  );
};

export default PreRunScreen;
