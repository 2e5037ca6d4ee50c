import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii, sizes, spacing } from '../../theme';
import { Card } from '../Card';
import { ListGroup } from '../ListGroup';
import { Skeleton } from '../Skeleton';

import { styles } from './styles';

const CARD_IMAGE_HEIGHT = 168;

function SkeletonRow() {
  return (
    <View style={styles.row}>
      <Skeleton
        width={sizes.avatar}
        height={sizes.avatar}
        radius={radii.round}
      />
      <View style={styles.lines}>
        <Skeleton width="70%" />
        <Skeleton width="45%" height={spacing.md} />
      </View>
    </View>
  );
}

function SkeletonCard() {
  return (
    <Card>
      <Skeleton height={CARD_IMAGE_HEIGHT} radius={0} />
      <SkeletonRow />
    </Card>
  );
}

/** @param {{ variant?: 'row' | 'card' }} props */
export function SkeletonList({ variant = 'row', count = 3 }) {
  const { t } = useTranslation();
  const Item = variant === 'card' ? SkeletonCard : SkeletonRow;
  const items = Array.from({ length: count }, (_, index) => (
    <Item key={index} />
  ));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      aria-busy
      style={styles.list}
    >
      {variant === 'card' ? items : <ListGroup>{items}</ListGroup>}
    </View>
  );
}
