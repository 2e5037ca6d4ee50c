import { createMigrate, createTransform } from 'redux-persist';

import { limitCachedStories } from '../domain/storyCache';
import { PERSIST_VERSION, persistMigrations } from '../persistMigrations';

const TRANSFORMS_BY_SLICE = {
  stories: [
    createTransform(limitCachedStories, null, { whitelist: ['items'] }),
  ],
};

const UNPERSISTED_FIELDS_BY_SLICE = {
  notifications: ['requestedWalk', 'settings'],
  signIn: ['linkAttempt'],
};

export function buildPersistConfig(sliceName, storage) {
  return {
    key: sliceName,
    storage,
    version: PERSIST_VERSION,
    migrate: createMigrate(persistMigrations[sliceName] ?? {}),
    transforms: TRANSFORMS_BY_SLICE[sliceName],
    blacklist: UNPERSISTED_FIELDS_BY_SLICE[sliceName],
    // After its default timeout of 5 s, redux-persist overwrites the value with the initial state.
    timeout: 0,
  };
}
