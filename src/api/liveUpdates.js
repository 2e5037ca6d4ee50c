/** Holds one WebSocket open until it closes or `signal` aborts, and resolves to its close code. */
export function receiveLiveUpdates({
  services,
  token,
  signal,
  onOpen,
  onTopic,
}) {
  const socket = services.openWebSocket(
    `${services.config.apiUrl.replace(/^http/, 'ws')}/live`,
    token,
  );
  const closeSocket = () => socket.close();
  signal.addEventListener('abort', closeSocket);
  socket.onopen = onOpen;
  socket.onmessage = ({ data }) => onTopic(JSON.parse(data).topic);

  return new Promise((resolve) => {
    socket.onclose = ({ code }) => {
      signal.removeEventListener('abort', closeSocket);
      resolve(code);
    };
  });
}
