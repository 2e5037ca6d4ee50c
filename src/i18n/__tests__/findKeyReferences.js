// Captures the namespace and key prefix of `useTranslation(…)` or `i18n.getFixedT(null, …)`.
const SCOPE_PATTERN =
  /(?:useTranslation\(|getFixedT\(null, )(?:'(?<namespace>\w+)')?(?:, (?:{\s+keyPrefix: )?(?<prefix>[^)]+))?\)/g;

// Captures the first argument of `t(…)` or `i18n.t(…)`, or the `i18nKey` of a Trans element.
const KEY_PATTERN =
  /(?:\bt\(\s*|i18nKey=)(?<key>`[^`]+`|"[^"]+"|\[[^\]]+]|[^,)]+)/g;

// A literal that is compared with, as in `kind === 'update' ? … : …`, is not a key.
const LITERAL_PATTERN = /(?<operator>== )?(['"`])(?<text>.*?)\2/g;

/** Returns the values that `expression` can have, with `*` for each computed part. */
function listValues(expression) {
  const literals = [...expression.matchAll(LITERAL_PATTERN)]
    .filter(({ groups }) => !groups.operator)
    .map(({ groups }) => groups.text.replace(/\${.*?}/g, '*'));
  return literals.length > 0 ? literals : ['*'];
}

function qualifyKey(key, { namespace = 'common', prefix } = {}) {
  if (key.includes(':')) {
    return [key];
  }
  return prefix
    ? listValues(prefix).map((value) => `${namespace}:${value}.${key}`)
    : [`${namespace}:${key}`];
}

/**
 * Returns each key that `source` translates, as 'namespace:path'. A call belongs to the scope above
 * it; a helper function that precedes every scope belongs to the first one.
 */
export function findKeyReferences(source) {
  const scopes = [...source.matchAll(SCOPE_PATTERN)];
  return [...source.matchAll(KEY_PATTERN)].flatMap((call) => {
    const scope =
      scopes.findLast(({ index }) => index < call.index) ?? scopes[0];
    return listValues(call.groups.key).flatMap((key) =>
      qualifyKey(key, scope?.groups),
    );
  });
}
