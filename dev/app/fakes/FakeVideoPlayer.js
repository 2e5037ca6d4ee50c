import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';

/** Reports `ready` for each source. `fireEvent(player, 'statusChange', 'error')` fails it. */
export function FakeVideoPlayer(props) {
  const reportReady = useEffectEvent(() => props.onStatusChange('ready'));
  useEffect(() => {
    reportReady();
  }, [props.source.uri]);

  return <View testID="video-player" {...props} />;
}
