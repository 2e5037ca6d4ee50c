/** A thunk that calls a generated `endpoint` without caching, and resolves to `{ data, error }`. */
export function callEndpoint(endpoint, argument) {
  return endpoint.initiate(argument, {
    forceRefetch: true,
    subscribe: false,
    track: false,
  });
}
