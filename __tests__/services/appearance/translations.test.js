import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { RESOURCES } from '../../../localization/createI18n.js';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;
const SOURCE_DIRECTORIES = [
  'components',
  'functions',
  'hooks',
  'navigation',
  'redux',
  'screens',
  'services',
  'utils',
];

function flattenTexts(node, prefix) {
  if (typeof node === 'string') return [[prefix, node]];
  return Object.entries(node).flatMap(([name, child]) =>
    flattenTexts(child, prefix.endsWith(':') ? prefix + name : `${prefix}.${name}`),
  );
}

/** Returns a Map from `namespace:path` to the text. */
function loadTexts(language) {
  return new Map(
    Object.entries(RESOURCES[language]).flatMap(([namespace, node]) =>
      flattenTexts(node, `${namespace}:`),
    ),
  );
}

const removePluralSuffix = (key) => key.replace(PLURAL_SUFFIX_PATTERN, '');
const ENGLISH_TEXTS = loadTexts('en');
const ENGLISH_KEYS = new Set([...ENGLISH_TEXTS.keys()].map(removePluralSuffix));

function listExpectedKeys(language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  return [...ENGLISH_KEYS].flatMap((key) =>
    ENGLISH_TEXTS.has(`${key}_other`)
      ? pluralCategories.map((category) => `${key}_${category}`)
      : [key],
  );
}

/** A plural form may spell its count out, as in "one part". */
function listPlaceholders(text) {
  const names = [...text.matchAll(/{{(\w+)/g)].map(([, name]) => name);
  return [...new Set(names)]
    .filter((name) => name !== 'count')
    .sort()
    .join();
}

function listSourceFiles() {
  return SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(directory, { recursive: true })
      .filter((path) => /\.jsx?$/.test(path) && !path.includes('node_modules'))
      .map((path) => join(directory, path)),
  );
}

/** Finds literal `'namespace:path'` keys, and `t('path')` in files that use one namespace. */
function listUsedKeys(source) {
  const qualifiedPattern = new RegExp(
    `'((?:${Object.keys(RESOURCES.en).join('|')}):[\\w.-]+)'`,
    'g',
  );
  const qualifiedKeys = [...source.matchAll(qualifiedPattern)].map(([, key]) => key);
  const namespaces = new Set(
    [...source.matchAll(/useTranslation\((?:'(\w+)')?\)/g)].map(([, name]) => name ?? 'common'),
  );
  if (namespaces.size !== 1) return qualifiedKeys;
  const paths = [...source.matchAll(/\bt\(\s*'([\w.-]+)'/g)].map(([, path]) => path);
  return [...qualifiedKeys, ...paths.map((path) => `${[...namespaces][0]}:${path}`)];
}

test('every literal key in the source has an English text', () => {
  const usedKeys = listSourceFiles().flatMap((path) => listUsedKeys(readFileSync(path, 'utf8')));
  expect(usedKeys.filter((key) => !ENGLISH_KEYS.has(key))).toEqual([]);
});

describe.each(Object.keys(RESOURCES))('language %s', (language) => {
  const texts = loadTexts(language);

  test('has every key, in each of its plural forms', () => {
    expect(listExpectedKeys(language).filter((key) => !texts.get(key))).toEqual([]);
  });

  test('has no key that English lacks', () => {
    expect([...texts.keys()].filter((key) => !ENGLISH_KEYS.has(removePluralSuffix(key)))).toEqual(
      [],
    );
  });

  test('uses the placeholders of the English text', () => {
    const mismatches = [...texts].filter(([key, text]) => {
      const englishText =
        ENGLISH_TEXTS.get(key) ?? ENGLISH_TEXTS.get(`${removePluralSuffix(key)}_other`);
      return englishText && listPlaceholders(text) !== listPlaceholders(englishText);
    });
    expect(mismatches).toEqual([]);
  });
});
