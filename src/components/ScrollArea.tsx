import {type ReactElement, type ReactNode, useRef} from 'react';
import {
  type FocusEvent,
  type LayoutChangeEvent,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {spacing} from '../theme';

/** Leaves room for the hint or the error under an input. */
const INPUT_BOTTOM_MARGIN = spacing.xxl;

interface ScrollAreaProps {
  children: ReactNode;
}

/** Scrolls the focused input into view when the keyboard shrinks the area. */
const ScrollArea = ({children}: ScrollAreaProps): ReactElement => {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedInputRef = useRef<FocusEvent['target'] | null>(null);
  const heightRef = useRef(0);

  const handleLayout = ({nativeEvent: {layout}}: LayoutChangeEvent) => {
    const input = focusedInputRef.current?.getBoundingClientRect();
    const content = contentRef.current?.getBoundingClientRect();
    if (input && content && layout.height < heightRef.current) {
      const inputBottom = input.bottom - content.top + INPUT_BOTTOM_MARGIN;
      scrollViewRef.current?.scrollTo({
        y: Math.max(0, inputBottom - layout.height),
      });
    }
    heightRef.current = layout.height;
  };

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={handleLayout}
      contentContainerStyle={styles.container}>
      <View
        ref={contentRef}
        onFocus={event => (focusedInputRef.current = event.target)}
        onBlur={() => (focusedInputRef.current = null)}
        style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  container: {flexGrow: 1},
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
});

export default ScrollArea;
