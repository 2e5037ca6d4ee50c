import { TextInput, View } from 'react-native';

import { sizes } from '../../theme';
import { useColors } from '../../utils/hooks/useColors';
import { useInputFocus } from '../../utils/hooks/useInputFocus';

import { useStyles } from './styles';

export function OutlinedInput({
  icon: Icon,
  hasError,
  inputStyle,
  ...textInputProps
}) {
  const styles = useStyles();
  const colors = useColors();
  const { isFocused, focusProps } = useInputFocus(textInputProps);

  return (
    <View style={styles.inputContainer}>
      <TextInput
        aria-invalid={hasError}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        selectionColor={colors.selection}
        style={[
          styles.input,
          Icon && styles.inputWithIcon,
          textInputProps.multiline && styles.multilineInput,
          inputStyle,
        ]}
        {...textInputProps}
        {...focusProps}
      />
      <View
        aria-hidden
        style={[
          styles.outline,
          isFocused && styles.focusedOutline,
          hasError && styles.errorOutline,
        ]}
      />
      {Icon && (
        <View aria-hidden style={styles.icon}>
          <Icon color={colors.textMuted} size={sizes.icon} />
        </View>
      )}
    </View>
  );
}
