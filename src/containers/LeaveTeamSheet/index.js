import { useTranslation } from 'react-i18next';

import { callEndpoint } from '../../api/callEndpoint';
import { api } from '../../api/generated/endpoints';
import { RequestSheet } from '../RequestSheet';

/**
 * Leaves an active team, withdraws from a pending one or dismisses a closed one. `team` may be
 * undefined, because it leaves the store before `onClose` runs.
 */
export function LeaveTeamSheet({ isOpen, team, onClose }) {
  const { t } = useTranslation('leaveTeamSheet');
  const { archived, goerName, membershipId, name, status } = team ?? {};
  const variant = archived ? 'archived' : (status ?? 'active');

  return (
    <RequestSheet
      isOpen={isOpen && Boolean(team)}
      title={t(`${variant}.title`, { name })}
      message={t(`${variant}.message`, { goerName })}
      confirmLabel={t(`${variant}.confirm`)}
      isDestructive={!archived}
      createRequest={() =>
        callEndpoint(api.endpoints.endMembership, { membershipId })
      }
      toast={{ title: t(`${variant}.toast`) }}
      onClose={onClose}
    />
  );
}
