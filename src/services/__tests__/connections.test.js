import { fetchBaseQuery } from '@reduxjs/toolkit/query';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import NativeWebSocket from 'react-native/Libraries/WebSocket/WebSocket';

import { fetchResponse } from '../fetchResponse';
import { openWebSocket } from '../openWebSocket';

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
});

afterEach(() => {
  jest.useRealTimers();
});

describe('fetchResponse', () => {
  const TIMEOUT_MS = 1000;

  // Like Expo's `fetch`, this rejects without the abort reason.
  const rejectOnAbort = ({ signal }) =>
    new Promise((resolve, reject) => {
      signal.addEventListener('abort', () => reject(new Error('cancelled')));
    });

  const buildPartialResponse = (text) => ({ clone: () => ({ text }) });

  async function sendQuery(fetchImplementation) {
    globalThis.fetch = fetchImplementation;
    const result = fetchBaseQuery({
      fetchFn: fetchResponse,
      timeout: TIMEOUT_MS,
    })('https://alongside.test/teams', {});
    await jest.advanceTimersByTimeAsync(TIMEOUT_MS);
    return result;
  }

  it.each([
    ['a late response', 'TIMEOUT_ERROR', rejectOnAbort],
    [
      'a late body',
      'TIMEOUT_ERROR',
      (request) => buildPartialResponse(() => rejectOnAbort(request)),
    ],
    [
      'an interrupted body',
      'FETCH_ERROR',
      () => buildPartialResponse(() => Promise.reject(new Error('reset'))),
    ],
    ['a refusal', 403, () => new Response('{}', { status: 403 })],
  ])('reports %s as %s', async (description, expectedStatus, respond) => {
    const { error } = await sendQuery(respond);

    expect(error.status).toBe(expectedStatus);
  });

  it.each([
    [200, '["team"]', ['team']],
    [204, null, null],
  ])('returns the data of status %d', async (status, body, expectedData) => {
    const { data } = await sendQuery(() => new Response(body, { status }));

    expect(data).toEqual(expectedData);
  });
});

describe('openWebSocket', () => {
  const { close, connect, ping } = NativeModules.WebSocketModule;
  let socket;

  function emitNativeEvent(eventName) {
    DeviceEventEmitter.emit(eventName, { id: connect.mock.lastCall.at(-1) });
  }

  beforeEach(() => {
    globalThis.WebSocket = NativeWebSocket;
    socket = openWebSocket('wss://alongside.test/live', 'token');
  });

  it('authorizes with a header', () => {
    expect(connect).toHaveBeenCalledWith(
      'wss://alongside.test/live',
      null,
      { headers: { Authorization: 'Bearer token' } },
      expect.any(Number),
    );
  });

  it('pings an open socket every 20 seconds', () => {
    emitNativeEvent('websocketOpen');

    jest.advanceTimersByTime(60_000);

    expect(ping).toHaveBeenCalledTimes(3);
  });

  it('stops pinging after a failure', () => {
    emitNativeEvent('websocketOpen');

    emitNativeEvent('websocketFailed');
    jest.advanceTimersByTime(60_000);

    expect(ping).not.toHaveBeenCalled();
  });

  it('closes a socket that opens after the call to close', () => {
    socket.close();
    close.mockClear();

    emitNativeEvent('websocketOpen');

    expect(close).toHaveBeenCalledTimes(1);
  });
});
