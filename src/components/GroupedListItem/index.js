import { Card } from '../Card';
import { Divider } from '../Divider';

import { styles } from './styles';

/** One row of a virtualized list, drawn so that consecutive rows look like a ListGroup. */
export function GroupedListItem({ isFirst, isLast, children }) {
  return (
    <Card
      hasShadow={false}
      style={[!isFirst && styles.squareTop, !isLast && styles.squareBottom]}
    >
      {!isFirst && <Divider />}
      {children}
    </Card>
  );
}
