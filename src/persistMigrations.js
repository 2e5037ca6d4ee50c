/** The version of the persisted state. Raise it when the shape of any persisted slice changes. */
export const PERSIST_VERSION = 1;

/**
 * Migrations by slice name, then by the version that they produce. For example:
 * `{ teams: { 2: (state) => ({ ...state, newField: null }) } }`.
 */
export const persistMigrations = {};
