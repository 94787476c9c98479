import { i18n } from '../../src/i18n';
import { buildChecklist, describeTask } from '../../src/utils/checklist';
import { getContactsToCall, getKeyDocuments } from '../../src/utils/emergency-summary';

function buildContact(fields) {
  return { section: 'if_something_happens', kind: 'call_list', phone: null, ...fields };
}

function getTaskTexts(content) {
  const tasks = buildChecklist({ entries: [], contacts: [], documents: [], ...content });
  return tasks.map((task) => describeTask(i18n.t, task));
}

test('emergency contacts follow the call list, which keeps its order', () => {
  const contacts = [
    buildContact({ name: 'Ruth', section: 'profile', kind: 'emergency' }),
    buildContact({ name: 'David', callOrder: 1 }),
    buildContact({ name: 'Anna', callOrder: 0 }),
    buildContact({ name: 'Lily', section: 'family', kind: 'child' }),
  ];

  expect(getContactsToCall(contacts).map(({ name }) => name)).toEqual(['Anna', 'David', 'Ruth']);
});

test('a person who is in two sections is listed once', () => {
  const contacts = [
    buildContact({ name: 'Ruth', phone: '(555) 010-4477' }),
    buildContact({ name: 'ruth', phone: '555 010 4477', section: 'profile', kind: 'emergency' }),
  ];

  expect(getContactsToCall(contacts)).toHaveLength(1);
});

test('the health care directive is the first key document', () => {
  const documents = ['other', 'will', 'health_care_directive'].map((category) => ({ category }));

  const categories = getKeyDocuments(documents).map(({ category }) => category);

  expect(categories).toEqual(['health_care_directive', 'will']);
});

test('the checklist names the insurer and the automatic payment', () => {
  const entries = [
    { id: 'a', type: 'insurance', title: 'Life insurance', institution: 'Northfield Mutual' },
    { id: 'b', type: 'subscription', title: 'Newspaper', institution: null },
  ];

  expect(getTaskTexts({ entries }).slice(-2)).toMatchObject([
    { title: 'Tell Northfield Mutual', details: 'Life insurance' },
    { title: 'Keep or stop “Newspaper”' },
  ]);
});

test('accounts at one institution share one task', () => {
  const entries = [
    { id: 'a', type: 'bank', title: 'Checking', institution: 'Harbor' },
    { id: 'b', type: 'credit_card', title: 'Visa', institution: 'harbor' },
  ];

  expect(getTaskTexts({ entries }).filter(({ title }) => /harbor/i.test(title))).toMatchObject([
    { title: 'Tell Harbor', details: 'Checking and Visa' },
  ]);
});

test('an account without an institution is named by its title', () => {
  const entries = [{ id: 'a', type: 'bank', title: 'Checking', institution: null }];

  expect(getTaskTexts({ entries }).at(-1).title).toBe('Tell the company behind “Checking”');
});

test('the task for a will says where its original is', () => {
  const documents = [{ id: 'a', category: 'will', fileName: 'Will', originalLocation: 'Safe' }];

  expect(getTaskTexts({ documents })).toContainEqual(
    expect.objectContaining({ title: 'Find the original will', details: 'Original: Safe' }),
  );
});
