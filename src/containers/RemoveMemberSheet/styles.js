import { radii } from '../../theme';
import { createStylesHook } from '../../utils/createStylesHook';

export const useStyles = createStylesHook((colors) => ({
  option: { backgroundColor: colors.background, borderRadius: radii.field },
}));
