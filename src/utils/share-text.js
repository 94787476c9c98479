import { getFurtherSections } from './emergency-plan';
import { formatList, joinDetails } from './format';
import { SECTIONS, sortSections } from './sections';

const SUMMARY_TOPIC_SECTIONS = ['if_something_happens', 'profile', 'documents'];

export function formatSections(t, sections) {
  return formatList(
    t,
    sortSections(sections).map((section) => t(`sections.${section}.title`)),
  );
}

/** "View only", or "Limited · Assets and Family". */
export function formatAccess(t, { level, sections }) {
  const sectionList = level === 'limited' && formatSections(t, sections);
  return joinDetails([t(`sharing.level.${level}`), sectionList]);
}

export function formatLabels(t, shares) {
  return formatList(
    t,
    shares.map((share) => share.label),
  );
}

export function formatTitles(t, messages) {
  return formatList(
    t,
    messages.map(({ title }) => t('sharing.quotedTitle', { title })),
  );
}

/** What a grantee can do in `vault` now, which an open access request may have changed. */
export function formatVaultAccess(t, vault) {
  if (vault.canEdit) return t('sharing.level.full');
  if (vault.sections.length === 0) return t('sharing.level.messages_only');
  if (vault.sections.length === SECTIONS.length) return t('sharing.level.view');
  return formatAccess(t, { level: 'limited', sections: vault.sections });
}

/** "Can ask · Also gets Financial" */
export function formatPlanRole(t, share) {
  const furtherSections = getFurtherSections(share);
  return joinDetails([
    t(share.canRequestAccess ? 'emergency.plan.canAsk' : 'emergency.plan.cannotAsk'),
    furtherSections.length > 0 &&
      t('emergency.plan.opens', { sections: formatSections(t, furtherSections) }),
  ]);
}

/** Describes the emergency summary by the topics that the grantee of `vault` can read. */
export function formatSummaryTopics(t, vault) {
  const sections = SUMMARY_TOPIC_SECTIONS.filter((section) => vault.sections.includes(section));
  if (sections.length === 0) return t('sharing.vault.startHereEmptyHint');
  const topics = sections.map((section) => t(`sharing.vault.topics.${section}`));
  return t('sharing.vault.startHereHint', { topics: formatList(t, topics) });
}
