import { useState } from 'react';
import { useDispatch } from 'react-redux';

const IDLE_STATE = { isPending: false, error: undefined };

/** Tracks a thunk that resolves to `{ error }` on failure. `sendRequest` resolves to true on success. */
export function useRequest() {
  const dispatch = useDispatch();
  const [state, setState] = useState(IDLE_STATE);

  async function sendRequest(thunk) {
    setState({ isPending: true, error: undefined });
    const result = await dispatch(thunk);
    setState({ isPending: false, error: result?.error });
    return !result?.error;
  }

  const clearError = () =>
    setState((currentState) => ({ ...currentState, error: undefined }));

  return { ...state, sendRequest, clearError };
}
