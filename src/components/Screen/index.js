import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToneProvider } from '../ToneProvider';

import { FixedBody } from './FixedBody';
import { ScrollFade } from './ScrollFade';
import { ScrollingBody } from './ScrollingBody';
import { contentStyle, useStyles } from './styles';

/** The `contentContainerStyle` of a list inside `<Screen isScrollable={false}>`. It has no gap. */
export const listContentStyle = contentStyle;

function ScreenLayout({
  header,
  background,
  isScrollable = true,
  hasTabBar = false,
  ...bodyProps
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const Body = isScrollable ? ScrollingBody : FixedBody;
  // A fade has the plain background color, which would show as a band over artwork.
  const hasFades = !background;
  const safeAreaPadding = {
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingTop: bodyProps.hero ? 0 : insets.top,
  };

  return (
    <View style={[styles.screen, safeAreaPadding]}>
      {background && <View style={styles.background}>{background}</View>}
      {header && <View style={styles.header}>{header}</View>}
      {hasFades && !bodyProps.hero && <ScrollFade edge="top" />}
      <Body
        hasFades={hasFades}
        bottomInset={hasTabBar ? 0 : insets.bottom}
        {...bodyProps}
      />
    </View>
  );
}

/**
 * The root of every screen. `background` fills the window behind the content. `hero` scrolls
 * above the content at full width, under the status bar, and applies the top inset itself.
 * @param {{ tone?: 'system' | 'flow' | 'walk' }} props
 */
export function Screen({ tone = 'system', ...layoutProps }) {
  return (
    <ToneProvider tone={tone}>
      <ScreenLayout {...layoutProps} />
    </ToneProvider>
  );
}
