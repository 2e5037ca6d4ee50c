import { StyleSheet } from 'react-native';

import { spacing, textPresets } from '../../theme';

export const styles = StyleSheet.create({
  scene: { height: 76 },
  cardBody: {
    gap: spacing.sm,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
  qrCode: { height: 196 },
  cardFooter: {
    alignItems: 'center',
    columnGap: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
  },
  usage: { flexShrink: 1, paddingVertical: spacing.md },
  limitField: { gap: spacing.sm },
  limitInput: {
    fontFamily: textPresets.code.fontFamily,
    fontSize: textPresets.code.fontSize,
    textAlign: 'center',
  },
});
