import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { styles } from './styles';

/**
 * An image cropped to fill `style` and hidden from assistive technology. A `source` that fails
 * draws nothing, which reveals the view behind it.
 */
export function DecorativeImage({ source, onError, style, ...imageProps }) {
  const [failedSource, setFailedSource] = useState(null);

  function handleError(event) {
    setFailedSource(source);
    onError?.(event);
  }

  return (
    <View aria-hidden style={[styles.frame, style]}>
      {source !== failedSource && (
        <Image
          source={source}
          accessibilityLabel=""
          contentFit="cover"
          // A string is the URI of a local file, which a copy in the disk cache would outlive.
          cachePolicy={typeof source === 'string' ? 'memory' : 'memory-disk'}
          onError={handleError}
          style={StyleSheet.absoluteFill}
          {...imageProps}
        />
      )}
    </View>
  );
}
