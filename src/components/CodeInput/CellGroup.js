import { useWindowDimensions, View } from 'react-native';

import { spacing, textPresets } from '../../theme';
import { Text } from '../Text';

import { useStyles } from './styles';

// Both widths include the gap between cells.
const MIN_CELL_WIDTH = 35;
const MAX_CELL_WIDTH = 54;

export function CellGroup({ cells }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const scaledSize = {
    flexBasis: cells.length * MIN_CELL_WIDTH * fontScale,
    maxWidth: cells.length * MAX_CELL_WIDTH * fontScale,
    minHeight: textPresets.code.lineHeight * fontScale + spacing.xl,
  };

  return (
    <View style={[styles.group, scaledSize]}>
      {cells.map(({ character, isActive, hasError }, index) => (
        <View
          key={index}
          style={[
            styles.cell,
            hasError && styles.errorCell,
            isActive && styles.activeCell,
          ]}
        >
          <Text preset="code">{character}</Text>
        </View>
      ))}
    </View>
  );
}
