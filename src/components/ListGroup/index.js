import { Children, Fragment, isValidElement } from 'react';

import { Card } from '../Card';
import { Divider } from '../Divider';

export function ListGroup({ children, ...cardProps }) {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <Card {...cardProps}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
