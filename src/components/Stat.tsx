import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  colors,
  MAX_COMPACT_FONT_SCALE,
  radii,
  sharedStyles,
  spacing,
} from '../theme';
import AppText from './AppText';

export interface StatProps {
  label: string;
  value: string;
  /** The label and the value in words, for a screen reader. */
  description: string;
  /** 'inline' sits inside a card; the others are tiles of their own. */
  appearance: 'inline' | 'tile' | 'largeTile';
}

const Stat = ({
  label,
  value,
  description,
  appearance,
}: StatProps): ReactElement => (
  <View
    accessible
    role="group"
    aria-label={description}
    style={[
      styles.stat,
      appearance !== 'inline' && styles.tile,
      appearance === 'largeTile' && styles.equalWidth,
    ]}>
    <AppText
      variant={appearance === 'largeTile' ? 'stat' : 'heading'}
      numberOfLines={1}
      isCentered
      style={styles.value}
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
      {value}
    </AppText>
    <AppText
      variant="caption"
      isCentered
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
      {label}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  stat: {...sharedStyles.centered, flexGrow: 1, flexShrink: 1},
  // Keeps short values in equal columns, and lets a time with hours take more.
  value: {minWidth: 64},
  equalWidth: {flexBasis: 0},
  tile: {
    ...sharedStyles.shadow,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
});

export default Stat;
