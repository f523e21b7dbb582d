import { Children, type ReactElement, type ReactNode } from 'react';

import { Card } from './Card';
import { Divider } from './Divider';

/** A card whose children are rows, with a divider between each two. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card hasPadding={false}>
      {Children.map(children, (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </Card>
  );
}
