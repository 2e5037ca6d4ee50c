import { Switch } from 'react-native';

import { spacing } from '../../theme';
import { useColors } from '../../utils/hooks/useColors';
import { ListRow } from '../ListRow';

/** A press on the text also toggles, but assistive technology sees one control: the switch. */
export function SwitchRow({
  title,
  subtitle,
  value,
  onValueChange,
  isDisabled = false,
}) {
  const colors = useColors();

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      onPress={isDisabled ? undefined : () => onValueChange(!value)}
      accessible={false}
      role={undefined}
      tabIndex={-1}
      trailing={
        <Switch
          // The native switch ignores `aria-label`.
          accessibilityLabel={title}
          value={value}
          onValueChange={onValueChange}
          disabled={isDisabled}
          hitSlop={spacing.md}
          thumbColor={colors.onMedia}
          activeThumbColor={colors.onMedia}
          trackColor={{ false: colors.outline, true: colors.primary }}
          ios_backgroundColor={colors.outline}
        />
      }
    />
  );
}
