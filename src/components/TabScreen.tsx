import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {sizes, spacing} from '../theme';
import Screen from './Screen';
import ScreenHeader from './ScreenHeader';

interface TabScreenProps {
  title: string;
  isScrollable?: boolean;
  children: ReactNode;
}

/** A screen whose content ends where the floating tab bar begins. */
const TabScreen = ({
  title,
  isScrollable,
  children,
}: TabScreenProps): ReactElement => (
  <Screen
    header={<ScreenHeader title={title} />}
    footer={<View style={styles.tabBarSpacer} />}
    isScrollable={isScrollable}>
    {children}
  </Screen>
);

const styles = StyleSheet.create({
  // The footer's own vertical padding makes up the rest of the tab bar's height.
  tabBarSpacer: {
    height: sizes.tabBarHeight + sizes.tabBarMargin - spacing.sm - spacing.md,
  },
});

export default TabScreen;
