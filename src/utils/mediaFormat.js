import moment from 'moment-timezone';

const BYTES_PER_TENTH_MEGABYTE = 100_000;

/** Rounds up to one decimal, so that a file over the size limit never reads as equal to it. */
export function convertToMegabytes(byteCount) {
  return Math.ceil(byteCount / BYTES_PER_TENTH_MEGABYTE) / 10;
}

export function formatDuration(durationSeconds) {
  const pattern = durationSeconds < 3600 ? 'm:ss' : 'H:mm:ss';
  return moment.utc(durationSeconds * 1000).format(pattern);
}
