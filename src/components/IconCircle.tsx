import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {radii, sharedStyles, sizes, type Tone, tones} from '../theme';
import Icon, {type IconName} from './Icon';

const ICON_SIZE_RATIO = 0.4;

export interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

const IconCircle = ({
  icon,
  tone = 'accent',
  size = sizes.roundButton,
}: IconCircleProps): ReactElement => (
  <View
    style={[
      styles.circle,
      {width: size, height: size, backgroundColor: tones[tone].fill},
    ]}>
    <Icon
      name={icon}
      size={size * ICON_SIZE_RATIO}
      color={tones[tone].content}
    />
  </View>
);

const styles = StyleSheet.create({
  circle: {
    ...sharedStyles.centered,
    ...sharedStyles.shadow,
    alignSelf: 'center',
    borderRadius: radii.round,
  },
});

export default IconCircle;
