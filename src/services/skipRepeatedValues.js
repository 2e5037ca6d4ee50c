/** Wraps `listener` so that it never receives the same value twice in succession. */
export function skipRepeatedValues(listener) {
  let previousValue;

  return (value) => {
    if (value !== previousValue) {
      previousValue = value;
      listener(value);
    }
  };
}
