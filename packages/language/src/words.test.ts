import { describe, expect, it } from 'vitest';
import { catalogue } from './catalogue.ts';
import { describeNews } from './news.ts';
import { wordsFor } from './words.ts';

const flatten = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, node]) =>
    Array.isArray(node)
      ? [{ key: prefix + key, en: node[0], fi: node[1] }]
      : flatten(node, `${prefix}${key}.`),
  );
const messages = flatten(catalogue);
const placeholders = (text) =>
  [...new Set(text.match(/\{\{.*?\}\}/g))].toSorted((a, b) => a.localeCompare(b)).join();

describe('the catalogue', () => {
  it('has every message in both languages', () => {
    expect(messages.filter(({ en, fi }) => !en.trim() || !fi.trim())).toEqual([]);
  });

  it('has the same placeholders in both languages', () => {
    expect(messages.filter(({ en, fi }) => placeholders(en) !== placeholders(fi))).toEqual([]);
  });

  it('has both forms of every plural', () => {
    const stems = (form) =>
      messages.filter(({ key }) => key.endsWith(form)).map(({ key }) => key.slice(0, -form.length));
    expect(stems('_one')).toContain('record.uncounted');
    expect(stems('_one').toSorted((a, b) => a.localeCompare(b))).toEqual(
      stems('_other').toSorted((a, b) => a.localeCompare(b)),
    );
  });
});

describe.each(['en', 'fi'])('in %s', (language) => {
  const words = wordsFor(language, 'Europe/Helsinki');

  it.each([
    [0, 'other'],
    [1, 'one'],
    [2, 'other'],
    [21, 'other'],
  ])('a count of %i takes the form "%s"', (count, form) => {
    const text = catalogue.record[`uncounted_${form}`][language === 'en' ? 0 : 1];
    expect(words.t('record.uncounted', { count })).toBe(text.replace('{{count}}', count));
  });

  it.each([
    '{{x}}',
    '{{by}}',
    '{{period}}',
    '{{comment}}',
    '$t(absences.title)',
    "$& $' $$",
    '<b>&"',
  ])("a user's %s stays plain text", (text) => {
    const body = (by, comment) =>
      describeNews({ kind: 'week_rejected', monday: '2027-01-11', by, comment }, words).body;
    const plain = body('NAME', 'WORDS');
    expect(body('NAME', text)).toBe(plain.replace('WORDS', () => text));
    expect(body(text, 'WORDS')).toBe(plain.replace('NAME', () => text));
  });
});
