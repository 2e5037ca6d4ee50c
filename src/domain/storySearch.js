import { normalizeDashes, normalizeTypedText } from './typedText';

const ACCENT_OR_QUOTE_PATTERN = /[\u0300-\u036F]|['‘’"“”]/g;

function normalizeSearchText(text) {
  return normalizeDashes(normalizeTypedText(text))
    .toLowerCase()
    .normalize('NFD')
    .replace(ACCENT_OR_QUOTE_PATTERN, '');
}

/** Keeps the stories whose title has every word of `searchText`, ignoring case, accents and quotes. */
export function filterStoriesByTitle(stories, searchText) {
  const words = normalizeSearchText(searchText).split(/\s+/);
  return stories.filter((story) => {
    const title = normalizeSearchText(story.title);
    return words.every((word) => title.includes(word));
  });
}
