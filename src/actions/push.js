import { callEndpoint } from '../api/callEndpoint';
import { api } from '../api/generated/endpoints';
import {
  pushMessageShown,
  pushTokenRegistered,
} from '../reducers/notifications';
import { sessionStarted } from '../reducers/session';
import {
  selectIsMessageShown,
  selectIsPushTokenRegistered,
  selectIsWalkCached,
} from '../selectors/notifications';
import { selectToken } from '../selectors/session';
import { selectTeam } from '../selectors/teams';

import { liveConnectionOpened, liveUpdateReceived } from './liveUpdates';
import { buildPushNotification } from './notificationContent';
import { configureChannels } from './notificationSettings';
import { refreshAllData } from './sync';

const { acknowledgePushMessages, listPushMessages, registerPushToken } =
  api.endpoints;

/** No push vendor issues the token, so it is a random id that the server ties to the session. */
function registerTokenOnce() {
  return async (dispatch, getState, { config, createId }) => {
    if (selectIsPushTokenRegistered(getState())) {
      return;
    }
    const { error } = await dispatch(
      callEndpoint(registerPushToken, {
        pushTokenRegistration: { token: createId(), platform: config.platform },
      }),
    );
    if (!error) {
      dispatch(pushTokenRegistered());
    }
  };
}

/** A message whose story could not be fetched is left for the next collection. */
function showMessages(messages) {
  return async (dispatch, getState, { notifications }) => {
    const isCached = (message) => selectIsWalkCached(getState(), message);
    if (!messages.every(isCached)) {
      await dispatch(refreshAllData());
    }
    await dispatch(configureChannels());
    for (const [index, message] of messages.filter(isCached).entries()) {
      // The session can end between two calls, and takes its teams with it.
      const team = selectTeam(getState(), message.teamId);
      if (team) {
        await notifications.displayNotification({
          ...buildPushNotification(message, team.name),
          isSilent: index > 0,
        });
        dispatch(pushMessageShown(message.id));
      }
    }
  };
}

function receiveMessages() {
  return async (dispatch, getState, { flushPersistedState }) => {
    const { data: messages, error } = await dispatch(
      callEndpoint(listPushMessages),
    );
    if (error) {
      return;
    }
    const isShown = ({ id }) => selectIsMessageShown(getState(), id);
    await dispatch(
      showMessages(messages.filter((message) => !isShown(message))),
    );
    const messageIds = messages.filter(isShown).map(({ id }) => id);
    if (messageIds.length > 0) {
      // If the acknowledgement is lost, the stored ids prevent a second notification.
      await flushPersistedState();
      await dispatch(
        callEndpoint(acknowledgePushMessages, {
          pushAcknowledgement: { messageIds },
        }),
      );
    }
  };
}

/** Shows each of the session's waiting messages once, then acknowledges them. */
export function collectPushMessages() {
  return (dispatch, getState, { locks }) =>
    locks.push.runExclusive(async () => {
      for (const createStep of [registerTokenOnce, receiveMessages]) {
        if (selectToken(getState())) {
          await dispatch(createStep());
        }
      }
    });
}

export function addPushListeners(startListening) {
  startListening({
    actionCreator: sessionStarted,
    effect: (action, { dispatch, extra }) =>
      extra.locks.push.runExclusive(() => dispatch(registerTokenOnce())),
  });

  startListening({
    predicate: (action) =>
      liveConnectionOpened.match(action) ||
      (liveUpdateReceived.match(action) && action.payload === 'push'),
    effect: (action, { dispatch }) => dispatch(collectPushMessages()),
  });
}
