import { addEventListener, configure } from '@react-native-community/netinfo';

import { skipRepeatedValues } from './skipRepeatedValues';

export function createNetwork() {
  // The default reachability check polls a Google host, which some countries block.
  configure({ reachabilityShouldRun: () => false });

  return {
    addListener(listener) {
      const notifyListener = skipRepeatedValues(listener);
      // `isConnected` is null while the state is unknown; requests are attempted then.
      return addEventListener(({ isConnected }) =>
        notifyListener(isConnected !== false),
      );
    },
  };
}
