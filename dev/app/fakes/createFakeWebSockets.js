const NORMAL_CLOSURE = 1000;
const ABNORMAL_CLOSURE = 1006;

function createFakeWebSocket(url, token) {
  const socket = {
    onopen: null,
    onmessage: null,
    onclose: null,
    close() {
      if (!socket.isClosed) {
        socket.isClosed = true;
        // A real socket reports its own closure asynchronously.
        Promise.resolve().then(() =>
          socket.onclose?.({ code: NORMAL_CLOSURE }),
        );
      }
    },

    url,
    token,
    isClosed: false,
    emitOpen() {
      socket.onopen?.();
    },
    /** A `frame` that is not a string is sent as JSON. */
    emitMessage(frame) {
      if (!socket.isClosed) {
        const data = typeof frame === 'string' ? frame : JSON.stringify(frame);
        socket.onmessage?.({ data });
      }
    },
    emitClose(code = ABNORMAL_CLOSURE) {
      if (!socket.isClosed) {
        socket.isClosed = true;
        socket.onclose?.({ code });
      }
    },
  };
  return socket;
}

export function createFakeWebSockets() {
  const sockets = [];

  return {
    openWebSocket(url, token) {
      const socket = createFakeWebSocket(url, token);
      sockets.push(socket);
      return socket;
    },

    sockets,
    getLatest: () => sockets.at(-1),
    /** Closes every socket without a close event. */
    dropConnections() {
      for (const socket of sockets) {
        socket.isClosed = true;
      }
    },
  };
}
