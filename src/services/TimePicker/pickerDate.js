// The picker exchanges Date values. Hermes and the OS disagree on the local zone after travel,
// and a local day can lack an hour, so both sides use UTC.
export const PICKER_TIME_ZONE = 'UTC';

export const parsePickerDate = (time) => new Date(`2000-01-01T${time}:00Z`);

export const formatPickerDate = (date) => date.toISOString().slice(11, 16);
