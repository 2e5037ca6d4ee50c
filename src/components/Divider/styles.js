import { createStylesHook } from '../../utils/createStylesHook';

export const useStyles = createStylesHook((colors) => ({
  divider: { backgroundColor: colors.divider, height: 1 },
}));
