import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  step: { alignItems: 'center', flexDirection: 'row' },
  stepField: { flex: 1 },
  // The top margin offsets the field's label, so that the button is level with the input.
  removeButton: { marginEnd: -spacing.md, marginTop: spacing.xl },
  stepFooter: { marginTop: -spacing.sm, paddingHorizontal: spacing.xs },
  addButton: { alignSelf: 'flex-start', marginBottom: -spacing.sm },
});
