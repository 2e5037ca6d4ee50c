import { Text as NativeText } from 'react-native';

import { textPresets } from '../../theme';
import { useColors } from '../../utils/hooks/useColors';

// These presets start above twice the body size; a higher scale breaks words at 320 points.
const MAX_FONT_SCALES = { display: 1.2, heading: 1.4 };

/** `preset` is a key of `textPresets`, and `color` is a key of the palette. */
export function Text({
  preset = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[preset]}
      style={[
        textPresets[preset],
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
