import dayjs from 'dayjs';
import { i18n } from '../../src/i18n';
import { getAudienceText } from '../../src/utils/audience';
import { countSectionItems, getCompletion } from '../../src/utils/completion';
import { getCallList, getCopyableContacts } from '../../src/utils/contacts';
import { getNextSteps } from '../../src/utils/next-steps';
import { getReviewItems } from '../../src/utils/review';
import { createSearchIndex, getExcerpt, getSearchTerms, searchIndex } from '../../src/utils/search';
import { getSuggestions } from '../../src/utils/suggestions';
import { buildContact, buildContent, buildEntry } from './content';

const { t } = i18n;

test.each([
  ['nothing', {}, 0],
  ['a blank profile', { profile: { legalName: '', allergies: ' ' } }, 0],
  ['one profile field', { profile: { allergies: 'Penicillin' } }, 14],
  ['two entries of one section', { entries: [buildEntry(), buildEntry()] }, 14],
  ['a contact and a document', { contacts: [buildContact()], documents: [{}] }, 29],
])('completion with %s', (_, fields, expectedPercent) => {
  expect(getCompletion(countSectionItems(buildContent(fields))).percent).toBe(expectedPercent);
});

test('next steps name the first three things that are missing', () => {
  const content = buildContent({ profile: { legalName: 'Margaret' }, entries: [buildEntry()] });

  const names = getNextSteps('vault', content, []).map(({ name }) => name);

  expect(names).toEqual(['emergencyContact', 'document', 'callList']);
});

test('suggestions leave out what the section already holds', () => {
  const suggestions = getSuggestions('family', buildContent({ contacts: [buildContact()] }));

  expect(suggestions).toEqual({ contactKinds: ['spouse', 'beneficiary'], entryTypes: ['pet'] });
});

test('a record is due for review after a year', () => {
  const entries = [364, 366].map((dayCount) =>
    buildEntry({ updatedAt: dayjs().subtract(dayCount, 'day').toISOString() }),
  );

  expect(getReviewItems(buildContent({ entries })).map(({ id }) => id)).toEqual([entries[1].id]);
});

test('the call list puts contacts without an order last', () => {
  const contacts = [null, 1, 0].map((callOrder) =>
    buildContact({ section: 'if_something_happens', callOrder }),
  );

  expect(getCallList(contacts).map(({ callOrder }) => callOrder)).toEqual([0, 1, null]);
});

test('a person who is already in the section is not offered for copying', () => {
  const contacts = [
    buildContact({ section: 'profile', name: 'Anna' }),
    buildContact({ name: 'Anna' }),
    buildContact({ name: 'David' }),
  ];

  expect(getCopyableContacts(contacts, 'profile').map(({ name }) => name)).toEqual(['David']);
});

describe('who can see a record', () => {
  function buildShare(label, fields) {
    return {
      label,
      status: 'accepted',
      level: 'view',
      sections: [],
      emergencySections: [],
      ...fields,
    };
  }

  test.each([
    [[buildShare('Sam', { level: 'limited', sections: ['family'] })], 'Only you can see this.'],
    [[buildShare('Sam', { status: 'revoked' })], 'Only you can see this.'],
    [
      [buildShare('Anna', { level: 'full' }), buildShare('David')],
      'Anna can edit this. David can view it.',
    ],
    [
      [buildShare('Sam', { status: 'pending' })],
      'Only you can see this. Sam will see it after accepting your invitation.',
    ],
    [
      [buildShare('Sam', { level: 'messages_only', emergencySections: ['financial'] })],
      'Only you can see this. Sam will see it if emergency access opens.',
    ],
  ])('case %#', (shares, expected) => {
    expect(getAudienceText(t, 'financial', shares, [])).toBe(expected);
  });
});

describe('search', () => {
  function searchContent(fields, text) {
    return searchIndex(createSearchIndex(t, buildContent(fields)), getSearchTerms(text));
  }

  test.each([
    ['CREDIT agricole', { institution: 'Crédit Agricole' }],
    ['crédit', { institution: 'Cre\u0301dit' }],
    ['strasse', { location: 'Hauptstraße 4' }],
    ["mother's", { notes: 'Mother’s ring' }],
    ['5550104477', { phone: '(555) 010-4477' }],
    ['insurance', { type: 'insurance' }],
  ])('"%s" finds the entry %j', (text, fields) => {
    expect(searchContent({ entries: [buildEntry(fields)] }, text)).toHaveLength(1);
  });

  test('covers the profile, contacts, documents and messages', () => {
    const content = {
      profile: { idLocations: 'Blue box' },
      contacts: [buildContact({ notes: 'Has the blue key' })],
      documents: [{ id: 'd', fileName: 'Will.pdf', category: 'will', originalLocation: 'Blue' }],
      messages: [{ id: 'm', kind: 'letter', title: 'For Anna', body: 'The blue dress' }],
    };

    expect(searchContent(content, 'blue')).toHaveLength(4);
  });

  test('lists a match in the title first', () => {
    const entries = [buildEntry({ notes: 'See savings' }), buildEntry({ title: 'Savings' })];

    expect(searchContent({ entries }, 'savings')[0].title).toBe('Savings');
  });

  test('never shows an account number in an excerpt', () => {
    const [result] = searchContent({ entries: [buildEntry({ accountRef: '12345678' })] }, '5678');

    expect(getExcerpt(result, ['5678'])).toBe('');
  });

  test('shows the words around a match in long notes', () => {
    const notes = `${'word '.repeat(50)}the spare key`;
    const [result] = searchContent({ entries: [buildEntry({ notes })] }, 'spare');

    expect(getExcerpt(result, ['spare'])).toBe('…word word the spare key');
  });
});
