import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';
import {colors} from '../theme';

const SIZE = 72;

/** The drawing of assets/icon.svg. */
const Logo = (): ReactElement => (
  <View aria-hidden style={styles.logo}>
    <Svg width={SIZE} height={SIZE} viewBox="18 18 72 72">
      <Rect
        x={18}
        y={18}
        width={72}
        height={72}
        rx={16}
        fill={colors.primary}
      />
      <Circle cx={68} cy={33.5} r={5.5} fill={colors.textInverse} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path
          d="M50,48L55.5,43L63,44.5L68,53L77,52M63,44.5L57,58L67,66L64,77M57,58L52,69.5L41,74"
          stroke={colors.textInverse}
          strokeWidth={6}
        />
        <Path
          d="M33,47h8M31,54.5h8M29,62h8"
          stroke={colors.accent}
          strokeWidth={4.5}
        />
      </G>
    </Svg>
  </View>
);

const styles = StyleSheet.create({
  logo: {alignSelf: 'center'},
});

export default Logo;
