import { Children } from 'react';
import { RowGroup } from '../common/RowGroup';
import { SectionHeading } from '../common/SectionHeading';

/** A heading above a card of rows. Renders nothing without rows. */
export function SummarySection({ title, children }) {
  if (!Children.toArray(children).some(Boolean)) return null;
  return (
    <>
      <SectionHeading title={title} />
      <RowGroup>{children}</RowGroup>
    </>
  );
}
