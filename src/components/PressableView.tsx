import type {ReactElement} from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import {sharedStyles, sizes} from '../theme';

interface PressableViewProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a full touch target and press feedback. */
const PressableView = ({
  style,
  ...pressableProps
}: PressableViewProps): ReactElement => (
  <Pressable
    role="button"
    {...pressableProps}
    style={({pressed}) => [
      styles.target,
      style,
      pressed && sharedStyles.pressed,
    ]}
  />
);

const styles = StyleSheet.create({
  target: {minWidth: sizes.touchTarget, minHeight: sizes.touchTarget},
});

export default PressableView;
