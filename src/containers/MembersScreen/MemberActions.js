import Check from 'lucide-react-native/icons/check';
import UserMinus from 'lucide-react-native/icons/user-minus';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { getErrorMessage } from '../../api/errors';
import { useApproveMembersMutation } from '../../api/generated/endpoints';
import { IconButton } from '../../components/IconButton';
import { LinkButton } from '../../components/LinkButton';
import { toastShown } from '../../reducers/toast';

import { styles } from './styles';

/** Approving one person needs no confirmation, because a goer may approve hundreds in a row. */
function ApprovalButtons({ teamId, member, onDecline }) {
  const { t } = useTranslation('members');
  const dispatch = useDispatch();
  const [approveMembers, { isLoading }] = useApproveMembersMutation();
  const { displayName: name, membershipId } = member;

  async function approveMember() {
    const { error } = await approveMembers({
      teamId,
      membershipSelection: { membershipIds: [membershipId] },
    });
    dispatch(
      toastShown(
        error
          ? {
              title: t('approvalError', { name }),
              message: getErrorMessage(error),
              variant: 'error',
            }
          : {
              title: t('memberChangeSheets:approve.toast', { name, count: 1 }),
            },
      ),
    );
  }

  return (
    <>
      <IconButton
        icon={X}
        label={t('declineMember', { name })}
        isDisabled={isLoading}
        onPress={onDecline}
      />
      <IconButton
        icon={Check}
        label={t('approveMember', { name })}
        variant="tonal"
        isDisabled={isLoading}
        onPress={approveMember}
      />
    </>
  );
}

export function MemberActions({ teamId, member, onChange }) {
  const { t } = useTranslation('members');
  const name = member.displayName;

  if (member.status === 'pending') {
    return (
      <ApprovalButtons
        teamId={teamId}
        member={member}
        onDecline={() => onChange('decline')}
      />
    );
  }
  if (member.status === 'removed') {
    return (
      <LinkButton
        label={t('allowBack')}
        aria-label={t('allowMemberBack', { name })}
        onPress={() => onChange('allowBack')}
        style={styles.link}
      />
    );
  }
  return (
    <IconButton
      icon={UserMinus}
      label={t('removeMember', { name })}
      onPress={() => onChange('remove')}
    />
  );
}
