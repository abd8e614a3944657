import { useEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../components/theme.ts';

const MIN_TABLET_WIDTH = 700;
const MIN_PICTURE_HEIGHT = 150;
const MAX_TEXT_WIDTH = 840;

interface StepLayoutProps {
  /** Fills its parent. Null gives the text the whole screen. */
  picture: ReactNode;
  isCurrent: boolean;
  children: ReactNode;
}

/** The picture above the text, or beside it in landscape and on a tablet. Long text shrinks the picture, then scrolls. */
export function StepLayout({ picture, isCurrent, children }: StepLayoutProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const isWide = width > height || width >= MIN_TABLET_WIDTH;
  const isPictureBeside = picture !== null && isWide;
  const isPictureAbove = picture !== null && !isWide;

  useEffect(() => {
    if (isCurrent) {
      scrollView.current?.scrollTo({ y: 0, animated: false });
      scrollView.current?.flashScrollIndicators();
    }
  }, [isCurrent]);

  return (
    <View style={styles.row}>
      {isPictureBeside && (
        <View testID="picture-beside-text" style={[styles.pictureBeside, { maxHeight: width * 0.6 }]}>
          {picture}
        </View>
      )}
      <ScrollView
        ref={scrollView}
        persistentScrollbar
        style={styles.scrollView}
        contentContainerStyle={[styles.content, !isPictureAbove && styles.centered]}
      >
        {isPictureAbove && (
          <View testID="picture-above-text" style={[styles.pictureAbove, { maxHeight: width - 2 * SPACING.screen }]}>
            {picture}
          </View>
        )}
        <View style={styles.text}>{children}</View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  scrollView: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.screen, paddingHorizontal: SPACING.screen },
  centered: { justifyContent: 'center' },
  pictureAbove: { flexGrow: 1, flexBasis: MIN_PICTURE_HEIGHT },
  pictureBeside: {
    width: '44%',
    height: '100%',
    alignSelf: 'center',
    marginLeft: SPACING.screen,
    marginRight: SPACING.md,
  },
  text: { width: '100%', maxWidth: MAX_TEXT_WIDTH, alignSelf: 'center' },
});
