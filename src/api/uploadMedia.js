import { sessionRejected } from '../reducers/session';
import { selectToken } from '../selectors/session';

function parseResponse({ status, body }) {
  try {
    const data = JSON.parse(body);
    return status < 300 ? { data } : { error: { status, data } };
  } catch {
    return { error: { status: 'PARSING_ERROR' } };
  }
}

/**
 * A thunk for `POST /media`, which goes through the uploader service to report progress and has
 * no timeout. It resolves to `{ data, error }` like a generated endpoint.
 * @param {{ purpose: import('./generated/types').MediaPurpose, uri: string, mimeType: string,
 *   signal?: AbortSignal, onProgress?: Function }} upload
 */
export function uploadMedia({ purpose, ...request }) {
  return async (dispatch, getState, { config, uploader }) => {
    const token = selectToken(getState());
    const result = await uploader
      .uploadFile({
        ...request,
        url: `${config.apiUrl}/media?purpose=${purpose}`,
        token,
      })
      .then(parseResponse, () => ({ error: { status: 'FETCH_ERROR' } }));
    if (result.error?.status === 401 && selectToken(getState()) === token) {
      dispatch(sessionRejected());
    }
    return result;
  };
}
