import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {GpsStatus} from '../../domain/run/runView';
import {
  colors,
  fontSizes,
  MAX_COMPACT_FONT_SCALE,
  sharedStyles,
  spacing,
} from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';

const INDICATORS: Record<GpsStatus, {label: string; color: string}> = {
  good: {label: 'GPS good', color: colors.success},
  weak: {label: 'GPS weak', color: colors.accent},
  lost: {label: 'GPS lost', color: colors.danger},
};

interface GpsIndicatorProps {
  status: GpsStatus;
}

const GpsIndicator = ({status}: GpsIndicatorProps): ReactElement => (
  <View style={styles.indicator}>
    <Icon
      name="location-dot"
      size={fontSizes.md}
      color={INDICATORS[status].color}
    />
    <AppText variant="caption" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
      {INDICATORS[status].label}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  indicator: {...sharedStyles.row, gap: spacing.xs, marginLeft: spacing.sm},
});

export default GpsIndicator;
