import { TextInput, View } from 'react-native';

import { useInputFocus } from '../../utils/hooks/useInputFocus';

import { CellGroup } from './CellGroup';
import { useStyles } from './styles';

/**
 * Draws `value` in `length` cells under one transparent TextInput, which provides paste, autofill
 * and screen reader support. `onChangeText` receives the raw text; the caller normalizes it.
 * `hasError` marks every cell, unless `errorCharacters` lists the ones to mark.
 */
export function CodeInput({
  label,
  length,
  value,
  hasError = false,
  errorCharacters = [],
  ...textInputProps
}) {
  const styles = useStyles();
  const { isFocused, focusProps } = useInputFocus(textInputProps);
  const characters = [...value];
  const activeIndex = Math.min(characters.length, length - 1);
  const cells = Array.from({ length }, (_, index) => ({
    character: characters[index],
    isActive: isFocused && index === activeIndex,
    hasError:
      errorCharacters.length > 0
        ? errorCharacters.includes(characters[index])
        : hasError,
  }));
  const middleIndex = Math.ceil(length / 2);

  return (
    <View>
      <View aria-hidden style={styles.groups}>
        <CellGroup cells={cells.slice(0, middleIndex)} />
        <CellGroup cells={cells.slice(middleIndex)} />
      </View>
      <TextInput
        aria-label={label}
        aria-invalid={hasError}
        value={value}
        autoCorrect={false}
        spellCheck={false}
        // `caretHidden` would also disable the paste menu on Android.
        selectionHandleColor="transparent"
        style={styles.input}
        {...textInputProps}
        {...focusProps}
      />
    </View>
  );
}
