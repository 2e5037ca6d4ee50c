import { normalizeTypedText } from './typedText';

// Repetitions are bounded so that matching stays linear in the length of pasted text.
const WEB_ORIGIN = 'https?://[^\\s/?#]{1,260}/';
const ORIGIN_WITHOUT_SCHEME =
  '(?:^|\\s)(?:[a-z0-9-]{1,63}\\.){1,8}[a-z]{2,63}/';
const APP_ORIGIN = '\\balongside:///?';
const ORIGIN = `(?:${WEB_ORIGIN}|${ORIGIN_WITHOUT_SCHEME}|${APP_ORIGIN})`;
const OPTIONAL_QUERY = '(?:\\?\\S{0,1000})?';

/** An encoded space becomes `+`, because whitespace would end the link. */
function decodeEscapeSequence(escapeSequence) {
  try {
    return decodeURIComponent(escapeSequence).replace(/\s/g, '+');
  } catch {
    // The sequence is not UTF-8, so it is ordinary text such as "100%de".
    return escapeSequence;
  }
}

/**
 * Returns what follows `#`, up to the next whitespace, for each link to `path` in `text`.
 * Decoding first also finds a link that a messenger or mail scanner wrapped in a redirect.
 */
export function findLinkFragments(text, path) {
  const decodedText = normalizeTypedText(
    text?.replace(/(?:%[0-9a-f]{2})+/gi, decodeEscapeSequence),
  );
  const linkPattern = new RegExp(
    `${ORIGIN}${path}/?${OPTIONAL_QUERY}#(\\S+)`,
    'gi',
  );
  return [...decodedText.matchAll(linkPattern)].map((match) => match[1]);
}
