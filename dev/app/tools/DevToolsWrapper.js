import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';

import {
  emulatePhoneWindow,
  getSafeAreaInsets,
  setFontScale,
} from './phoneWindow';
import { replaceSession } from './sessionActions';
import { ToolsPanel } from './ToolsPanel';
import './tools.css';

const hasTools = new URLSearchParams(location.search).get('tools') !== 'off';

document.documentElement.classList.toggle('has-tools', hasTools);
emulatePhoneWindow();

export function DevToolsWrapper({ children }) {
  const dispatch = useDispatch();
  const { width } = useWindowDimensions();

  useEffect(() => {
    // Playwright calls these.
    window.startSession = (account) => dispatch(replaceSession(account));
    window.setFontScale = setFontScale;
  }, [dispatch]);

  return (
    <SafeAreaInsetsContext value={getSafeAreaInsets(width)}>
      {children}
      {hasTools && <ToolsPanel />}
    </SafeAreaInsetsContext>
  );
}
