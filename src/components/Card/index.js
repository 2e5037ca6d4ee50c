import { View } from 'react-native';

import { PressableArea } from '../PressableArea';
import { ToneProvider } from '../ToneProvider';

import { useStyles } from './styles';

function CardSurface({
  isPadded = false,
  hasShadow = true,
  style,
  ...containerProps
}) {
  const styles = useStyles();
  const Container = containerProps.onPress ? PressableArea : View;

  return (
    <Container
      style={[
        styles.card,
        hasShadow && styles.shadow,
        isPadded && styles.padded,
        style,
      ]}
      {...containerProps}
    />
  );
}

/** A surface in the system tone on any screen. With `onPress`, it must contain no other control. */
export function Card(props) {
  return (
    <ToneProvider tone="system">
      <CardSurface {...props} />
    </ToneProvider>
  );
}
