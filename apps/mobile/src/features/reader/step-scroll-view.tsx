import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { Column } from '../../components/column.tsx';
import { IconButton } from '../../components/icon-button.tsx';
import { useColors } from '../../components/use-colors.ts';

/** Less than this below the fold is only the spacing under the last line. */
const OVERFLOW_TOLERANCE = 10;
/** Of the viewport's height. Below 1, so that the line behind the button stays on screen. */
const SCROLL_RATIO = 0.5;

interface StepScrollViewProps {
  isCurrent: boolean;
  isMotionReduced: boolean;
  contentStyle: ViewProps['style'];
  children: ReactNode;
}

/** Shows a button while text remains below the fold, because a page that is cut between two lines looks complete. */
export function StepScrollView({ isCurrent, isMotionReduced, contentStyle, children }: StepScrollViewProps): ReactNode {
  const colors = useColors();
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [scrollOffset, setScrollOffset] = useState(0);
  const hasMoreText = contentHeight - viewportHeight - scrollOffset > OVERFLOW_TOLERANCE;

  useEffect(() => {
    if (isCurrent) {
      scrollView.current?.scrollTo({ y: 0, animated: false });
    }
  }, [isCurrent]);

  function scrollDown(): void {
    scrollView.current?.scrollTo({ y: scrollOffset + viewportHeight * SCROLL_RATIO, animated: !isMotionReduced });
  }

  return (
    <Column isFlexible>
      <ScrollView
        ref={scrollView}
        testID="reader-scroll-view"
        tabIndex={0}
        contentContainerStyle={contentStyle}
        scrollEventThrottle={16}
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        onScroll={({ nativeEvent }) => setScrollOffset(nativeEvent.contentOffset.y)}
      >
        {children}
      </ScrollView>
      {hasMoreText && (
        <View style={[styles.buttonBar, { backgroundColor: colors.background }]}>
          <IconButton label="Show more of this page" icon={ChevronDown} variant="tonal" onPress={scrollDown} />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  buttonBar: { position: 'absolute', bottom: 0, width: '100%', alignItems: 'center' },
});
