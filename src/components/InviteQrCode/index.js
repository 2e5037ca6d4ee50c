import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { palettes } from '../../theme';

import { styles } from './styles';

// Scanners need a margin of 4 modules, and an invite link takes at least 29 per side.
const QUIET_ZONE_RATIO = 4 / 29;

/** The largest square that fits the frame that `style` defines. Dark on white in every tone. */
export function InviteQrCode({ url, style }) {
  const { t } = useTranslation('invitation');
  const [size, setSize] = useState(0);

  return (
    <View
      accessible
      role="img"
      aria-label={t('qrLabel')}
      accessibilityIgnoresInvertColors
      onLayout={({ nativeEvent: { layout } }) =>
        setSize(Math.floor(Math.min(layout.width, layout.height)))
      }
      style={[styles.frame, style]}
    >
      {size > 0 && (
        <View style={styles.symbol}>
          <QRCode
            value={url}
            size={size}
            quietZone={size * QUIET_ZONE_RATIO}
            color={palettes.light.text}
            backgroundColor={palettes.light.surface}
          />
        </View>
      )}
    </View>
  );
}
