import { useEffect, useEffectEvent, useState } from 'react';

const POLL_INTERVAL_MS = 500;

/** Returns the latest result of `readValue`, which may be async, or null while it fails. */
export function usePolledValue(readValue) {
  const [value, setValue] = useState(null);
  const updateValue = useEffectEvent(() => {
    Promise.resolve(readValue()).then(setValue, () => setValue(null));
  });

  useEffect(() => {
    updateValue();
    const intervalId = setInterval(updateValue, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  return value;
}
