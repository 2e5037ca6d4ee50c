import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { selectToken } from '../../selectors/session';
import { MediaAccessContext } from '../../utils/hooks/useMediaSource';
import { useServices } from '../../utils/hooks/useServices';

export function MediaAccessProvider({ children }) {
  const { apiUrl } = useServices().config;
  const token = useSelector(selectToken);
  const access = useMemo(() => ({ apiUrl, token }), [apiUrl, token]);
  return <MediaAccessContext value={access}>{children}</MediaAccessContext>;
}
