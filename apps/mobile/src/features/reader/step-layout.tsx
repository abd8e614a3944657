import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../components/theme.ts';
import { StepScrollView } from './step-scroll-view.tsx';

const MIN_TABLET_WIDTH = 700;
const MIN_PICTURE_HEIGHT = 150;
const MAX_TEXT_WIDTH = 840;

interface StepLayoutProps {
  /** Fills its parent. If `picture` or `text` is null, the other takes the whole screen. */
  picture: ReactNode;
  text: ReactNode;
  isCurrent: boolean;
  isMotionReduced: boolean;
}

/** The picture above the text, or beside it in landscape and on a tablet. Long text shrinks the picture, then scrolls. */
export function StepLayout({ picture, text, ...scrollProps }: StepLayoutProps): ReactNode {
  const { width, height } = useWindowDimensions();
  if (text === null) {
    return <View style={styles.content}>{picture}</View>;
  }
  const isWide = width > height || width >= MIN_TABLET_WIDTH;
  const isPictureBeside = picture !== null && isWide;
  const isPictureAbove = picture !== null && !isWide;
  return (
    <View style={styles.row}>
      {isPictureBeside && (
        <View testID="picture-beside-text" style={[styles.pictureBeside, { maxHeight: width * 0.6 }]}>
          {picture}
        </View>
      )}
      <StepScrollView {...scrollProps} contentStyle={[styles.content, !isPictureAbove && styles.centered]}>
        {isPictureAbove && (
          <View testID="picture-above-text" style={[styles.pictureAbove, { maxHeight: width - 2 * SPACING.screen }]}>
            {picture}
          </View>
        )}
        <View style={styles.text}>{text}</View>
      </StepScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  content: { flexGrow: 1, gap: SPACING.screen, paddingHorizontal: SPACING.screen },
  centered: { justifyContent: 'center' },
  pictureAbove: { flexGrow: 1, height: MIN_PICTURE_HEIGHT },
  pictureBeside: {
    width: '44%',
    height: '100%',
    alignSelf: 'center',
    marginLeft: SPACING.screen,
    marginRight: SPACING.md,
  },
  text: { width: '100%', maxWidth: MAX_TEXT_WIDTH, alignSelf: 'center' },
});
