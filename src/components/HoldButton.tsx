import {type ReactElement, useState} from 'react';
import {Animated, Easing, StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  useLongPressGesture,
} from 'react-native-gesture-handler';
import {radii, sharedStyles, sizes, type Tone, tones} from '../theme';
import type {IconName} from './Icon';
import IconCircle from './IconCircle';

const HOLD_DURATION_MS = 1200;
/** Large enough to show around the runner's thumb. */
const HALO_SIZE = sizes.runButton * 1.6;

interface HoldButtonProps {
  icon: IconName;
  tone: Tone;
  label: string;
  onComplete: () => void;
  isDisabled?: boolean;
}

/** Acts after a long press, while a halo fills. A screen reader activates it directly. */
const HoldButton = ({
  icon,
  tone,
  label,
  onComplete,
  isDisabled = false,
}: HoldButtonProps): ReactElement => {
  const [progress] = useState(() => new Animated.Value(0));
  const [isHeld, setIsHeld] = useState(false);

  const handleComplete = () => {
    if (!isDisabled) {
      onComplete();
    }
  };

  const gesture = useLongPressGesture({
    testID: label,
    enabled: !isDisabled,
    minDuration: HOLD_DURATION_MS,
    maxDistance: sizes.runButton,
    onBegin: () => {
      setIsHeld(true);
      progress.setValue(0);
      Animated.timing(progress, {
        toValue: 1,
        duration: HOLD_DURATION_MS,
        easing: Easing.linear,
        useNativeDriver: false,
      }).start();
    },
    onActivate: handleComplete,
    onFinalize: () => setIsHeld(false),
  });

  const {fill} = tones[tone];
  const scale = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [sizes.runButton / HALO_SIZE, 1],
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="button"
        aria-label={label}
        aria-disabled={isDisabled}
        accessibilityActions={[{name: 'activate', label}]}
        onAccessibilityAction={handleComplete}
        onAccessibilityTap={handleComplete}
        style={sharedStyles.centered}>
        {isHeld && (
          <View style={[styles.halo, {borderColor: fill}]}>
            <Animated.View
              style={[
                styles.haloFill,
                {backgroundColor: fill, transform: [{scale}]},
              ]}
            />
          </View>
        )}
        <IconCircle
          icon={icon}
          size={sizes.runButton}
          tone={isDisabled ? 'disabled' : tone}
        />
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  halo: {
    position: 'absolute',
    width: HALO_SIZE,
    height: HALO_SIZE,
    borderRadius: radii.round,
    borderWidth: sizes.outline,
    pointerEvents: 'none',
  },
  haloFill: {flex: 1, borderRadius: radii.round, opacity: 0.4},
});

export default HoldButton;
