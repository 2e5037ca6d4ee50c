/** Calls the dev server's `/dev/PATH`: a POST if `body` is given, otherwise a GET. */
export async function fetchDevApi(apiUrl, path, body) {
  const response = await fetch(
    `${apiUrl}/dev/${path}`,
    body && {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    },
  );
  if (!response.ok) {
    throw new Error(`/dev/${path} returned status=${response.status}`);
  }
  return response.json();
}
