import { getContactsToCall, getKeyDocuments } from './emergency-summary';
import { formatList, joinDetails } from './format';
import { getRecordRoute } from './record-routes';

const ACCOUNT_TYPES = ['bank', 'credit_card', 'loan', 'investment', 'retirement'];
const INSTITUTION_TASK_KINDS = ['insurance', 'pension', 'institution'];
const ESTATE_CONTACT_KINDS = ['executor', 'attorney'];

function createTask(kind, source = {}) {
  const record = source.entry ?? source.contact ?? source.document;
  return { id: record ? `${kind}:${record.id}` : kind, kind, ...source };
}

function createEntryTasks(entries, type) {
  return entries.filter((entry) => entry.type === type).map((entry) => createTask(type, { entry }));
}

/** One call settles every account at an institution, so its accounts share one task. */
function createInstitutionTasks(entries) {
  const tasksByKey = new Map();
  for (const entry of entries.filter(({ type }) => ACCOUNT_TYPES.includes(type))) {
    const key = entry.institution?.toLowerCase() ?? entry.id;
    if (!tasksByKey.has(key)) {
      tasksByKey.set(key, createTask('institution', { entry, accountTitles: [] }));
    }
    tasksByKey.get(key).accountTitles.push(entry.title);
  }
  return [...tasksByKey.values()];
}

function createImmediateTasks({ entries, contacts }) {
  return [
    createTask(getContactsToCall(contacts).length > 0 ? 'call_list' : 'call_family'),
    ...createEntryTasks(entries, 'pet'),
    ...createEntryTasks(entries, 'funeral_wishes'),
    createTask('funeral_home'),
    ...createEntryTasks(entries, 'home'),
  ];
}

function createFirstWeekTasks({ contacts, documents }) {
  const willTasks = getKeyDocuments(documents)
    .filter((document) => document.category === 'will')
    .map((document) => createTask('will', { document }));
  return [
    createTask('death_certificates'),
    ...(willTasks.length > 0 ? willTasks : [createTask('find_will')]),
    ...contacts
      .filter((contact) => ESTATE_CONTACT_KINDS.includes(contact.kind))
      .map((contact) => createTask(contact.kind, { contact })),
    createTask('keep_phone'),
  ];
}

function createLaterTasks({ entries }) {
  return [
    ...createEntryTasks(entries, 'insurance'),
    ...createEntryTasks(entries, 'pension'),
    ...createInstitutionTasks(entries),
    ...createEntryTasks(entries, 'subscription'),
  ];
}

function markGroupStart(group, tasks) {
  return tasks.map((task, index) => (index === 0 ? { ...task, startsGroup: group } : task));
}

/**
 * Builds the tasks for the days after a death from the records that the reader may see.
 * A task's `id` is stable while its record exists, so that stored ticks keep their meaning.
 */
export function buildChecklist({ entries, contacts, documents }) {
  const content = {
    entries: entries.filter((entry) => !entry.isDamaged),
    contacts: contacts.filter((contact) => !contact.isDamaged),
    documents,
  };
  return [
    ...markGroupStart('immediate', createImmediateTasks(content)),
    ...markGroupStart('firstWeek', createFirstWeekTasks(content)),
    ...markGroupStart('later', createLaterTasks(content)),
  ];
}

/** Returns the title of `task`, the details from its record, and the general advice for it. */
export function describeTask(t, { kind, entry, contact, document, accountTitles }) {
  const name = entry?.title ?? contact?.name;
  const institution =
    entry?.institution ?? t('emergencySummary.checklist.unnamedInstitution', { name });
  const key = `emergencySummary.checklist.tasks.${kind}`;
  const isNamedByInstitution = INSTITUTION_TASK_KINDS.includes(kind) && entry.institution;
  const location = document?.originalLocation;

  return {
    title: t(`${key}.title`, { name, institution }),
    details: joinDetails([
      isNamedByInstitution && formatList(t, accountTitles ?? [name]),
      kind === 'funeral_wishes' && name,
      document && !location && document.fileName,
      location && t('documents.original', { location }),
    ]),
    advice: t(`${key}.description`),
  };
}

/** Returns the route of the screen with the details for `task`, or null. */
export function getTaskRoute(vaultId, { kind, entry, contact, document }) {
  if (entry) return getRecordRoute(vaultId, 'entry', entry.id);
  if (contact) return getRecordRoute(vaultId, 'contact', contact.id);
  if (document) return getRecordRoute(vaultId, 'document', document.id);
  return kind === 'call_list' ? `/vault/${vaultId}/emergency-summary` : null;
}
