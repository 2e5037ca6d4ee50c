import { StyleSheet } from 'react-native';

import { shadows, spacing } from '../../theme';

const THUMBNAIL_SIZE = 72;

export const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    flexDirection: 'row',
    marginBottom: spacing.md,
  },
  draggedCard: { boxShadow: shadows.toast },
  content: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    paddingEnd: 0,
  },
  thumbnail: {
    borderRadius: spacing.md,
    height: THUMBNAIL_SIZE,
    width: THUMBNAIL_SIZE,
  },
  texts: { flex: 1, gap: spacing.xs },
  status: {
    alignItems: 'center',
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.xs,
  },
});
