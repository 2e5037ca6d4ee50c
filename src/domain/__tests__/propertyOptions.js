export const PROPERTY_OPTIONS = { seed: 20270301, numRuns: 200 };
