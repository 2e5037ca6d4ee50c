import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { i18n } from '..';

import { findKeyReferences } from './findKeyReferences';

const SOURCE_DIRECTORY = path.join(__dirname, '../..');

function listKeys(value, key) {
  return typeof value === 'string'
    ? [key.replace(/_(zero|one|other)$/, '')]
    : Object.entries(value).flatMap(([name, child]) =>
        listKeys(
          child,
          key.includes(':') ? `${key}.${name}` : `${key}:${name}`,
        ),
      );
}

/** Matches the key that `reference` names, and the keys below it, which `returnObjects` reads. */
function compileReference(reference) {
  const pattern = reference.replaceAll('.', '\\.').replaceAll('*', '.+');
  return new RegExp(`^${pattern}($|\\.)`);
}

const definedKeys = Object.entries(i18n.getDataByLanguage('en')).flatMap(
  ([namespace, strings]) => listKeys(strings, namespace),
);

const referencePatterns = readdirSync(SOURCE_DIRECTORY, { recursive: true })
  .filter((name) => name.endsWith('.js') && !name.includes('__tests__'))
  .map((name) => readFileSync(path.join(SOURCE_DIRECTORY, name), 'utf8'))
  .flatMap(findKeyReferences)
  .map(compileReference);

it('defines every key that src refers to', () => {
  const unmatchedPatterns = referencePatterns.filter(
    (pattern) => !definedKeys.some((key) => pattern.test(key)),
  );

  expect(unmatchedPatterns).toEqual([]);
});

it('defines no key that src cannot refer to', () => {
  const unusedKeys = definedKeys.filter(
    (key) => !referencePatterns.some((pattern) => pattern.test(key)),
  );

  expect(unusedKeys).toEqual([]);
});
