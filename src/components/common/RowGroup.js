import { Children, Fragment } from 'react';
import { Card } from './Card';
import { Divider } from './Divider';

/** One card around its rows, with dividers between them. Renders nothing without rows. */
export function RowGroup({ children, ...cardProps }) {
  const rows = Children.toArray(children).filter(Boolean);
  if (rows.length === 0) return null;
  return (
    <Card isPadded={false} {...cardProps}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
