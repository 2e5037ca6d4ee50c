/**
 * The version of the persisted state. When the shape of a persisted slice changes, raise it, add a
 * migration, and create its fixture with `CREATE_STORAGE_FIXTURE=1 npx jest storageFormat`.
 */
export const PERSIST_VERSION = 1;

/**
 * Migrations by slice name, then by the version that they produce. For example:
 * `{ teams: { 2: (state) => ({ ...state, newField: null }) } }`.
 */
export const persistMigrations = {};
