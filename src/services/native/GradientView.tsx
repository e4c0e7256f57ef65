import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import type {GradientViewProps} from '../services';

const TOP_LEFT = {x: 0, y: 0};
const BOTTOM_RIGHT = {x: 1, y: 1};

const GradientView = ({
  startColor,
  endColor,
}: GradientViewProps): ReactElement => (
  <LinearGradient
    colors={[startColor, endColor]}
    start={TOP_LEFT}
    end={BOTTOM_RIGHT}
    style={StyleSheet.absoluteFill}
  />
);

export default GradientView;
