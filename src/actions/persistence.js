import { getStoredState, KEY_PREFIX, REHYDRATE } from 'redux-persist';

import { i18n } from '../i18n';
import { buildPersistConfig } from '../reducers/buildPersistConfig';
import { toastShown } from '../reducers/toast';

export function reportStorageError(error) {
  return (dispatch, getState, { crashReporter }) => {
    crashReporter.recordError(error);
    dispatch(
      toastShown({
        variant: 'error',
        title: i18n.t('errors:storageFailedTitle'),
        message: i18n.t('errors:storageFailedMessage'),
      }),
    );
  };
}

function rehydrateSlice(sliceName) {
  return async (dispatch, getState, { sliceStorage }) => {
    const config = buildPersistConfig(sliceName, sliceStorage);
    const storedState = await getStoredState(config);
    const payload = await config.migrate(storedState, config.version);
    dispatch({ type: REHYDRATE, key: sliceName, payload });
  };
}

/**
 * Repeats each failed read of a persisted slice, and resolves to the first error, if any.
 * It replaces the slice's state, so it must run before the session starts.
 */
export function rehydrateUnreadSlices() {
  return async (dispatch, getState, { sliceStorage }) => {
    const results = await Promise.allSettled(
      sliceStorage
        .listUnreadKeys()
        .map((key) => dispatch(rehydrateSlice(key.replace(KEY_PREFIX, '')))),
    );
    return results.find(({ status }) => status === 'rejected')?.reason;
  };
}
