import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  useKeyboardState,
} from 'react-native-keyboard-controller';

import { sizes, spacing } from '../../theme';

import { Footer } from './Footer';
import { ScrollFade } from './ScrollFade';
import { StatusBarBackdrop } from './StatusBarBackdrop';
import { useStyles } from './styles';
import { useScrollEdges } from './useScrollEdges';

// The window height, at a font scale of 1, below which a pinned footer hides too much content.
const MIN_HEIGHT_FOR_PINNED_FOOTER = 580;
// Keeps the hint or error under the focused field clear of the footer's fade.
const FIELD_MESSAGE_HEIGHT = 64;

export function ScrollingBody({
  hero,
  footer,
  children,
  isCentered = false,
  isFooterAlwaysPinned = false,
  refreshControl,
  scrollViewRef,
  bottomInset,
  hasFades,
}) {
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  const [footerHeight, setFooterHeight] = useState(sizes.button);
  const { isScrolled, hasContentBelow, scrollViewProps } = useScrollEdges();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isFooterPinned =
    isFooterAlwaysPinned || height / fontScale >= MIN_HEIGHT_FOR_PINNED_FOOTER;
  const footerElement = footer && (
    <Footer bottomInset={bottomInset}>{footer}</Footer>
  );

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight + FIELD_MESSAGE_HEIGHT}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        {...scrollViewProps}
        contentContainerStyle={[
          styles.scrollContent,
          !footer && { paddingBottom: bottomInset },
        ]}
        style={styles.body}
      >
        {hero}
        <View style={[styles.content, isCentered && styles.centered]}>
          {children}
        </View>
        {!isFooterPinned && footerElement}
      </KeyboardAwareScrollView>
      {hero && <StatusBarBackdrop isVisible={isScrolled} />}
      {footer && isFooterPinned && (
        <KeyboardStickyView
          offset={{ opened: Math.max(bottomInset - spacing.sm, 0) }}
          onLayout={({ nativeEvent }) =>
            setFooterHeight(nativeEvent.layout.height - bottomInset)
          }
        >
          {hasFades && (
            <ScrollFade
              edge="bottom"
              isExtended={hasContentBelow && !isKeyboardVisible}
            />
          )}
          {footerElement}
        </KeyboardStickyView>
      )}
    </>
  );
}
