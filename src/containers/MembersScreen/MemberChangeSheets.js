import { useTranslation } from 'react-i18next';

import { callEndpoint } from '../../api/callEndpoint';
import { api } from '../../api/generated/endpoints';
import { RemoveMemberSheet } from '../RemoveMemberSheet';
import { RequestSheet } from '../RequestSheet';

const { allowMemberBack, approveMembers, declineMembers } = api.endpoints;

/**
 * Confirms and sends a change to `change.members`.
 * @param {{ change: { type: 'approve' | 'decline' | 'allowBack' | 'remove', members: object[] } | null }} props
 */
export function MemberChangeSheets({ teamId, change, onClose }) {
  const { t } = useTranslation('memberChangeSheets');
  const members = change?.members ?? [];
  const membershipIds = members.map((member) => member.membershipId);
  const selection = { teamId, membershipSelection: { membershipIds } };
  const textValues = { count: members.length, name: members[0]?.displayName };
  const requestCreatorsByType = {
    approve: () => callEndpoint(approveMembers, selection),
    decline: () => callEndpoint(declineMembers, selection),
    allowBack: () =>
      callEndpoint(allowMemberBack, { membershipId: membershipIds[0] }),
  };

  return (
    <>
      {Object.entries(requestCreatorsByType).map(([type, createRequest]) => (
        <RequestSheet
          key={type}
          isOpen={change?.type === type}
          title={t(`${type}.title`, textValues)}
          message={t(`${type}.message`)}
          confirmLabel={t(`${type}.confirm`)}
          isDestructive={type === 'decline'}
          createRequest={createRequest}
          toast={{ title: t(`${type}.toast`, textValues) }}
          onClose={onClose}
        />
      ))}
      <RemoveMemberSheet
        isOpen={change?.type === 'remove'}
        member={members[0]}
        onClose={onClose}
      />
    </>
  );
}
