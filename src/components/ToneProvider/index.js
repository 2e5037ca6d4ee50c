import { ToneContext } from '../../utils/hooks/useColors';

/**
 * Selects the palette for its subtree.
 * @param {{ tone: 'system' | 'light' | 'dark' | 'flow' | 'walk' }} props
 */
export function ToneProvider({ tone, children }) {
  return <ToneContext value={tone}>{children}</ToneContext>;
}
