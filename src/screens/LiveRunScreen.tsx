import {type ReactElement, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../components/AppText';
import GpsIndicator from '../components/liveRun/GpsIndicator';
import PaceDisc from '../components/liveRun/PaceDisc';
import RunControls from '../components/liveRun/RunControls';
import RunProgress from '../components/liveRun/RunProgress';
import RunStats from '../components/liveRun/RunStats';
import {getRunTitle} from '../components/liveRun/runText';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import {useServices} from '../contexts/RuntimeContext';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {updateRecording} from '../store/recordingSlice';
import {finishRun, pauseRun, resumeRun, skipSegment} from '../store/runSlice';
import {selectRunView} from '../store/selectors';
import type {RootState} from '../store/store';
import {colors, MAX_COMPACT_FONT_SCALE, spacing} from '../theme';
import {useHardwareBack} from './hooks/useHardwareBack';

function ignoreBack(): void {}

function selectWarning(state: RootState): string | null {
  if (state.recording?.isWriteFailing) {
    return "Can't save to this phone. Still trying: keep the app running.";
  }
  if (
    state.locationAccess.foreground !== 'granted' &&
    selectRunView(state)?.gpsStatus === 'lost'
  ) {
    return state.locationAccess.foreground === 'locationOff'
      ? "Location is off. Turn it on in your phone's settings."
      : "Allow precise location in your phone's settings.";
  }
  return state.locationAccess.canTrackInBackground
    ? null
    : 'Tracking can stop in the background.';
}

const LiveRunScreen = (): ReactElement | null => {
  const {clock, device} = useServices();
  const dispatch = useAppDispatch();
  const view = useAppSelector(selectRunView);
  const workout = useAppSelector(state => state.run?.run.workout);
  const isLocked = useAppSelector(state => state.recording?.isLocked ?? false);
  const warning = useAppSelector(selectWarning);

  useHardwareBack(ignoreBack);
  useEffect(() => {
    device.setKeepAwake(true);
    return () => device.setKeepAwake(false);
  }, [device]);

  if (!view || !workout) {
    return null;
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader title={getRunTitle(view, workout)}>
          <GpsIndicator status={view.gpsStatus} />
        </ScreenHeader>
      }
      footer={
        <RunControls
          isPaused={view.status === 'paused'}
          isLocked={isLocked}
          onLockChange={isNowLocked =>
            dispatch(updateRecording({isLocked: isNowLocked}))
          }
          onPause={() => dispatch(pauseRun(clock.getMonotonicMs()))}
          onResume={() => dispatch(resumeRun(clock.getMonotonicMs()))}
          onFinish={() => dispatch(finishRun(clock.getMonotonicMs()))}
        />
      }>
      <View style={styles.content}>
        {warning !== null && (
          <AppText
            variant="caption"
            role="alert"
            isCentered
            color={colors.danger}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {warning}
          </AppText>
        )}
        <PaceDisc view={view} unit={workout.unit} />
        <RunProgress
          view={view}
          workout={workout}
          isLocked={isLocked}
          onSkip={() => dispatch(skipSegment(clock.getMonotonicMs()))}
        />
        <RunStats view={view} unit={workout.unit} />
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {
    flex: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.sm,
  },
});

export default LiveRunScreen;
