import { signInWithGoogle } from '../actions/providerSignIn';
import { useRequest } from '../utils/hooks/useRequest';

export function useGoogleSignIn() {
  const { sendRequest, ...request } = useRequest();
  return { ...request, startSignIn: () => sendRequest(signInWithGoogle()) };
}
