const PING_INTERVAL_MS = 20_000;

/** Only a write makes the OS notice a half-open connection, as after a change of network. */
function pingWhileOpen(socket) {
  let intervalId;
  socket.addEventListener('open', () => {
    intervalId = setInterval(() => socket.ping(), PING_INTERVAL_MS);
  });
  socket.addEventListener('close', () => clearInterval(intervalId));
}

/** Android ignores `close` during the handshake, and opens the socket anyway. */
function repeatCloseAfterHandshake(socket) {
  const closeSocket = socket.close.bind(socket);
  socket.close = () => {
    socket.addEventListener('open', () => closeSocket());
    closeSocket();
  };
}

/** The third constructor argument is specific to React Native. It keeps `token` out of the URL. */
export function openWebSocket(url, token) {
  const socket = new WebSocket(url, null, {
    headers: { Authorization: `Bearer ${token}` },
  });
  pingWhileOpen(socket);
  repeatCloseAfterHandshake(socket);
  return socket;
}
