import { parseInviteLink } from '../domain/inviteCode';
import { linkOpened } from '../reducers/device';
import { inviteLinkOpened, pendingInviteCleared } from '../reducers/invites';
import { selectIsPendingInviteExpired } from '../selectors/invites';

export function addInviteListeners(startListening) {
  startListening({
    actionCreator: linkOpened,
    effect({ payload: url }, { dispatch, extra }) {
      const code = parseInviteLink(url);
      if (code) {
        dispatch(inviteLinkOpened({ code, openedAt: extra.clock.getNow() }));
      }
    },
  });

  startListening({
    predicate: (action, state) => selectIsPendingInviteExpired(state),
    effect(action, { dispatch }) {
      dispatch(pendingInviteCleared());
    },
  });
}
