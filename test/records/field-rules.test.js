import { i18n } from '../../src/i18n';
import { maskAccountRef } from '../../src/utils/account-numbers';
import { getConflicts, resolveConflicts } from '../../src/utils/conflicts';
import { ENTRY_TYPES, getEntryFieldLabel, getEntryFields } from '../../src/utils/entry-types';
import { formatDuration, formatFileSize, formatList } from '../../src/utils/format';
import { getEmailUrl, getPhoneUrl, getWebsiteUrl } from '../../src/utils/links';

const { t } = i18n;

test.each([
  ['12345678', '••••5678'],
  ['1234', '••34'],
  ['12345', '•••45'],
  ['7', '•'],
  ['12-3456 78', '••-••56 78'],
  ['4111 1111 1111 9921', '•••• 9921'],
  ['1HGCM82633A004352', '••••4352'],
])('masks the account number %s as %s', (accountRef, expected) => {
  expect(maskAccountRef(accountRef)).toBe(expected);
});

test.each([
  ['(555) 010-4477 ext. 12', 'tel:5550104477,12'],
  ['555.010.4477 x12', 'tel:5550104477,12'],
  ['5550104477,12', 'tel:5550104477,12'],
  ['+44 20 7946 0000', 'tel:+442079460000'],
  ['+44 (0)20 7946 0000', 'tel:+442079460000'],
  ['(+49) 30/1234567', 'tel:+49301234567'],
  ['1-800-FLOWERS', 'tel:18003569377'],
  ['1-800-GO-FEDEX', 'tel:18004633339'],
  ['555-010-4477 CELL', 'tel:5550104477'],
  ['Home 555-010-4477, cell 555-010-9000', 'tel:5550104477'],
  ['555-010-4477 / 555-010-9000', 'tel:5550104477'],
  ['ask Anna', null],
  [null, null],
])('dials %s as %s', (text, expected) => {
  expect(getPhoneUrl(text)).toBe(expected);
});

test.each([
  ['bank.example.test', 'https://bank.example.test'],
  [' HTTP://bank.example.test/a?b=1 ', 'http://bank.example.test/a?b=1'],
  ['ask at the branch', null],
  ['file:///notes.txt', null],
])('opens the website "%s" as %s', (text, expected) => {
  expect(getWebsiteUrl(text)).toBe(expected);
});

test('keeps every character of an email address inside the mailto address', () => {
  expect(getEmailUrl('pat&sam?@example.test')).toBe('mailto:pat%26sam%3F@example.test');
});

describe('entry types', () => {
  test.each(Object.keys(ENTRY_TYPES))('%s has all of its words', (type) => {
    const words = t(`records.entryTypes.${type}`, { returnObjects: true });

    expect(Object.keys(words)).toEqual(['name', 'option', 'example', 'notesPrompt', 'fields']);
  });

  test('no field asks for a password', () => {
    const labels = Object.entries(ENTRY_TYPES).flatMap(([type, { fields }]) =>
      fields.map((field) => getEntryFieldLabel(t, type, field)),
    );

    expect(labels.join()).not.toMatch(/password|passcode|\bPIN\b/i);
  });

  test('a filled field stays when the new type has no such field', () => {
    expect(getEntryFields({ type: 'valuable', phone: '555-010-4477' })).toContain('phone');
  });
});

describe('a conflict', () => {
  const fields = ['phone', 'notes'];
  const baseValues = { phone: '', notes: 'Original' };

  function mergeValues(typed, saved) {
    const typedValues = { ...baseValues, ...typed };
    const savedValues = { ...baseValues, ...saved };
    return resolveConflicts(getConflicts({ fields, baseValues, typedValues, savedValues }));
  }

  test('keeps both changes when they are in different fields', () => {
    expect(mergeValues({ notes: 'Typed' }, { phone: '555' })).toEqual({
      phone: '555',
      notes: 'Typed',
    });
  });

  test('prefers the typed text when both changed one field', () => {
    expect(mergeValues({ notes: 'Typed' }, { notes: 'Saved' })).toEqual({ notes: 'Typed' });
  });

  test('does not count an empty field against a null one', () => {
    expect(mergeValues({ phone: '' }, { phone: null })).toEqual({});
  });
});

test.each([
  [300, '1 KB'],
  [2_200_000, '2.1 MB'],
  [26_214_400, '25 MB'],
])('formats %i bytes as %s', (sizeBytes, expected) => {
  expect(formatFileSize(sizeBytes)).toBe(expected);
});

test('formats a duration as minutes and whole seconds', () => {
  expect(formatDuration(124.9)).toBe('2:04');
});

test('joins the last of several names with "and"', () => {
  expect(formatList(t, ['Anna', 'David', 'Sam'])).toBe('Anna, David and Sam');
});
