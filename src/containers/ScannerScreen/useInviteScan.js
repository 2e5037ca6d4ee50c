import { useEffect, useRef, useState } from 'react';

import { parseInviteLink } from '../../domain/inviteCode';
import { useServices } from '../../utils/hooks/useServices';

const UNRECOGNIZED_NOTICE_DURATION_MS = 6000;

/** Calls `onCode` once, although the camera repeats `handleScan` while a QR code is in view. */
export function useInviteScan(onCode) {
  const { haptics } = useServices();
  const isLatchedRef = useRef(false);
  const timeoutIdRef = useRef(null);
  const [isUnrecognized, setIsUnrecognized] = useState(false);

  useEffect(() => () => clearTimeout(timeoutIdRef.current), []);

  function showUnrecognizedNotice() {
    setIsUnrecognized(true);
    clearTimeout(timeoutIdRef.current);
    timeoutIdRef.current = setTimeout(
      () => setIsUnrecognized(false),
      UNRECOGNIZED_NOTICE_DURATION_MS,
    );
  }

  function handleScan(text) {
    if (isLatchedRef.current) {
      return;
    }
    const code = parseInviteLink(text);
    if (!code) {
      showUnrecognizedNotice();
      return;
    }
    isLatchedRef.current = true;
    haptics.playSuccess();
    onCode(code);
  }

  return { isUnrecognized, handleScan };
}
