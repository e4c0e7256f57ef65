import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, MAX_COMPACT_FONT_SCALE, spacing} from '../../theme';
import AppText from '../AppText';

interface CaptionedControlProps {
  caption: string;
  children: ReactNode;
}

const CaptionedControl = ({
  caption,
  children,
}: CaptionedControlProps): ReactElement => (
  <View style={styles.control}>
    {children}
    <AppText
      aria-hidden
      variant="caption"
      color={colors.textBody}
      isCentered
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      style={styles.caption}>
      {caption}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  control: {flex: 1, alignItems: 'center', gap: spacing.xs},
  caption: {alignSelf: 'stretch', marginHorizontal: -spacing.md},
});

export default CaptionedControl;
