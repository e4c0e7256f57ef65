import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {colors, radii, sharedStyles, sizes, spacing} from '../theme';
import AppText from './AppText';
import PressableView from './PressableView';

interface OptionTileProps {
  title: string;
  details?: string[];
  isSelected: boolean;
  onPress: () => void;
}

const OptionTile = ({
  title,
  details = [],
  isSelected,
  onPress,
}: OptionTileProps): ReactElement => (
  <PressableView
    role="radio"
    aria-label={[title, ...details].join(', ')}
    aria-checked={isSelected}
    onPress={() => onPress()}
    style={[styles.tile, isSelected && styles.selectedTile]}>
    <AppText variant="strong" isCentered>
      {title}
    </AppText>
    {details.map(detail => (
      <AppText
        key={detail}
        variant="caption"
        isCentered
        color={isSelected ? colors.text : undefined}>
        {detail}
      </AppText>
    ))}
  </PressableView>
);

const styles = StyleSheet.create({
  tile: {
    ...sharedStyles.centered,
    ...sharedStyles.shadow,
    flexBasis: '40%',
    flexGrow: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: sizes.outline,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  selectedTile: {borderColor: colors.primary, backgroundColor: colors.accent},
});

export default OptionTile;
