import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';
import { ContactRow } from '../records/ContactRow';
import { SummarySection } from './SummarySection';

// A longer list would push the medical facts off the first screen.
const COLLAPSED_COUNT = 2;

export function CallListSection({ contacts }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const hiddenCount = contacts.length - COLLAPSED_COUNT;
  // The button takes about as much room as one more row.
  const isCollapsed = !isExpanded && hiddenCount > 1;
  const visibleContacts = isCollapsed ? contacts.slice(0, COLLAPSED_COUNT) : contacts;

  return (
    <SummarySection title={t('emergencySummary.callList.heading')}>
      {visibleContacts.map((contact, index) => (
        <ContactRow key={contact.id} contact={contact} position={index + 1} />
      ))}
      {isCollapsed && (
        <Button
          isCompact
          variant="text"
          label={t('emergencySummary.callList.showMore', { count: hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </SummarySection>
  );
}
