import { formatList } from './format';
import { getSectionAudience, isSectionGranted, isShareReachable } from './shares';

/** "Anna can edit this. David can view it." Includes those who may see `section` later. */
export function getAudienceText(t, section, shares, accessRequests) {
  const { editors, viewers } = getSectionAudience(shares, section, accessRequests);
  const readers = [...editors, ...viewers];
  const invitees = shares.filter(
    (share) => share.status === 'pending' && !share.isExpired && isSectionGranted(share, section),
  );
  const emergencyReaders = shares.filter(
    (share) =>
      isShareReachable(share) &&
      !readers.includes(share) &&
      share.emergencySections.includes(section),
  );

  function describeGroup(key, group) {
    const labels = group.map(({ label }) => label);
    return group.length > 0 && t(`records.audience.${key}`, { names: formatList(t, labels) });
  }

  return [
    readers.length === 0 && t('records.audience.ownerOnly'),
    describeGroup('editors', editors),
    describeGroup(editors.length > 0 ? 'viewersAfterEditors' : 'viewers', viewers),
    describeGroup('invitees', invitees),
    describeGroup('emergencyReaders', emergencyReaders),
  ]
    .filter(Boolean)
    .join(' ');
}
