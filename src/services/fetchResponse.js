/**
 * A `fetch` whose failures RTK Query can classify. React Native's AbortController drops the abort
 * reason, so a timeout would read as a network failure. RTK Query ignores the result after every
 * other abort, which makes it safe to report each one as a timeout.
 * @param {Request} request
 */
export async function fetchResponse(request) {
  try {
    const response = await fetch(request);
    // Read here, because RTK Query reports an interrupted body as a parsing error. On Android,
    // only the `text` of a clone settles after an interruption.
    const body = await response.clone().text();
    const { status, headers } = response;
    return new Response(body || null, { status, headers });
  } catch (error) {
    throw request.signal.aborted
      ? new DOMException('request.signal was aborted', 'TimeoutError')
      : error;
  }
}
