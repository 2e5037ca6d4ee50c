import { useState } from 'react';

/** Tracks the focus of the TextInput that receives `focusProps`, and forwards both events. */
export function useInputFocus({ onFocus, onBlur }) {
  const [isFocused, setIsFocused] = useState(false);

  const focusProps = {
    onFocus: (event) => {
      setIsFocused(true);
      onFocus?.(event);
    },
    onBlur: (event) => {
      setIsFocused(false);
      onBlur?.(event);
    },
  };
  return { isFocused, focusProps };
}
