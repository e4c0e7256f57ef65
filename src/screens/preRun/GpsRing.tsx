import type {ReactElement} from 'react';
import {View} from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import ProgressRing from '../../components/ProgressRing';
import type {PreRun} from '../../store/preRunSlice';
import {COUNTDOWN_SEC} from '../../tasks/preRunTask';
import {fontSizes, MAX_COMPACT_FONT_SCALE, sharedStyles} from '../../theme';

export const START_ACCURACY_M = 30;
const RING_SIZE = 180;

interface GpsRingProps {
  preRun: PreRun;
}

/** Holds the GPS accuracy, then the countdown. */
const GpsRing = ({
  preRun: {status, accuracyM, countdownSec},
}: GpsRingProps): ReactElement => {
  if (accuracyM === null) {
    return (
      <ProgressRing size={RING_SIZE} fraction={0}>
        <Icon name="satellite-dish" size={fontSizes.display} />
        <AppText maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          Finding GPS…
        </AppText>
      </ProgressRing>
    );
  }

  const accuracyText = `±${Math.ceil(accuracyM)} m`;
  const {fraction, label, value, detail} =
    status === 'countdown'
      ? {
          fraction: countdownSec / COUNTDOWN_SEC,
          label: 'Starting in',
          value: countdownSec,
          detail: `GPS ${accuracyText}`,
        }
      : {
          fraction: Math.min(1, START_ACCURACY_M / accuracyM),
          label: accuracyM <= START_ACCURACY_M ? 'GPS ready' : 'GPS weak',
          value: accuracyText,
          detail: 'accuracy',
        };

  return (
    <ProgressRing size={RING_SIZE} fraction={fraction}>
      <View accessible style={sharedStyles.centered}>
        <AppText maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {label}
        </AppText>
        <AppText
          variant={status === 'countdown' ? 'display' : 'stat'}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {value}
        </AppText>
        <AppText
          variant="caption"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {detail}
        </AppText>
      </View>
    </ProgressRing>
  );
};

export default GpsRing;
