import { signInWithApple } from '../actions/providerSignIn';
import { useRequest } from '../utils/hooks/useRequest';

export function useAppleSignIn() {
  const { sendRequest, ...request } = useRequest();
  return { ...request, startSignIn: () => sendRequest(signInWithApple()) };
}
