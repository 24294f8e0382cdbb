import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { Card } from './Card';
import { Divider } from './Divider';

/** A card of rows with a rule between each two. */
export function RuledCard({ children }: PropsWithChildren) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card paddingX="sm" paddingY="none">
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
