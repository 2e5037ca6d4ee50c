/** The third constructor argument is specific to React Native. It keeps `token` out of the URL. */
export function openWebSocket(url, token) {
  return new WebSocket(url, null, {
    headers: { Authorization: `Bearer ${token}` },
  });
}
