import type {ReactElement} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {
  colors,
  fontSizes,
  MAX_COMPACT_FONT_SCALE,
  radii,
  sharedStyles,
  sizes,
} from '../theme';
import AppText from './AppText';
import Icon, {type IconName} from './Icon';
import PressableView from './PressableView';

const ICON_CIRCLE_SIZE = 38;
/** iOS has no accessibility trait for 'tab'. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

interface TabBarProps {
  tabs: readonly {name: string; icon: IconName}[];
  selectedIndex: number;
  bottomInset: number;
  onSelect: (name: string) => void;
}

const TabBar = ({
  tabs,
  selectedIndex,
  bottomInset,
  onSelect,
}: TabBarProps): ReactElement => (
  <View
    role="tablist"
    style={[styles.bar, {bottom: bottomInset + sizes.tabBarMargin}]}>
    {tabs.map(({name, icon}, index) => {
      const isSelected = index === selectedIndex;
      return (
        <PressableView
          key={name}
          role={TAB_ROLE}
          aria-label={name}
          aria-selected={isSelected}
          onPress={() => onSelect(name)}
          style={styles.tab}>
          <View style={[styles.circle, isSelected && styles.selectedCircle]}>
            <Icon
              name={icon}
              size={fontSizes.lg}
              color={isSelected ? colors.primary : colors.textBody}
            />
          </View>
          <AppText
            variant="footnote"
            color={colors.text}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={isSelected && styles.selectedLabel}>
            {name}
          </AppText>
        </PressableView>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  bar: {
    ...sharedStyles.shadow,
    position: 'absolute',
    left: sizes.tabBarMargin,
    right: sizes.tabBarMargin,
    height: sizes.tabBarHeight,
    flexDirection: 'row',
    borderRadius: radii.card,
    backgroundColor: colors.tabBar,
  },
  tab: {...sharedStyles.centered, flex: 1},
  circle: {
    ...sharedStyles.centered,
    width: ICON_CIRCLE_SIZE,
    height: ICON_CIRCLE_SIZE,
    borderRadius: radii.round,
  },
  selectedCircle: {
    backgroundColor: colors.card,
    borderColor: colors.primary,
    borderWidth: sizes.outline,
  },
  selectedLabel: {fontWeight: 'bold'},
});

export default TabBar;
