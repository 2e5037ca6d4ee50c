import openApiDocument from '../server/openapi.json';

const OPERATIONS = Object.entries(openApiDocument.paths).flatMap(
  ([path, operationsByMethod]) =>
    Object.entries(operationsByMethod).map(([method, { operationId }]) => ({
      name: operationId.replace(/_(.)/g, (match, letter) =>
        letter.toUpperCase(),
      ),
      method: method.toUpperCase(),
      pathPattern: new RegExp(`^${path.replace(/{(\w+)}/g, '(?<$1>[^/]+)')}$`),
    })),
);

function buildJsonResponse(status, body) {
  return new Response(JSON.stringify(body), {
    status,
    headers: { 'Content-Type': 'application/json' },
  });
}

export function buildErrorResponse(status, code, fields) {
  return buildJsonResponse(status, { code, detail: code, ...fields });
}

export const buildUnavailableResponse = () =>
  buildErrorResponse(503, 'service_unavailable');

export const buildUnauthorizedResponse = () =>
  buildErrorResponse(401, 'invalid_session');

/**
 * A `fetch` that routes by openapi.json. A handler is named like its generated endpoint, takes
 * `{ body, params, query, token }`, and returns the response body or a Response. One that throws
 * is a network failure.
 */
export function createFakeApi(network, defaultHandlers) {
  const handlers = { ...defaultHandlers };
  const requests = [];

  async function handleRequest(httpRequest) {
    if (!network.isOnline()) {
      throw new TypeError('Network request failed');
    }
    const { pathname, searchParams } = new URL(httpRequest.url);
    const { name, pathPattern } = OPERATIONS.find(
      (operation) =>
        operation.method === httpRequest.method &&
        operation.pathPattern.test(pathname),
    );
    const bodyText = await httpRequest.text();
    const request = {
      name,
      body: bodyText ? JSON.parse(bodyText) : undefined,
      params: { ...pathname.match(pathPattern).groups },
      query: Object.fromEntries(searchParams),
      token: httpRequest.headers.get('Authorization')?.replace('Bearer ', ''),
    };
    requests.push(request);
    if (!handlers[name]) {
      return buildErrorResponse(404, 'not_found');
    }
    const cancellation = new Promise((resolve, reject) => {
      httpRequest.signal.addEventListener('abort', () =>
        reject(httpRequest.signal.reason),
      );
    });
    const result = await Promise.race([
      Promise.resolve(request).then(handlers[name]),
      cancellation,
    ]);
    return result instanceof Response
      ? result
      : buildJsonResponse(200, result ?? null);
  }

  /** Returns the requests received for the endpoint `name`, or all of them. */
  const getRequests = (name) =>
    requests.filter((request) => !name || request.name === name);

  return {
    fetch: handleRequest,
    setHandler(name, handler) {
      if (!OPERATIONS.some((operation) => operation.name === name)) {
        throw new Error(`openapi.json has no operation with name=${name}`);
      }
      handlers[name] = handler;
    },
    getRequests,
    getRequestBodies: (name) => getRequests(name).map(({ body }) => body),
  };
}
