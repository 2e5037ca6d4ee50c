import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { enableScreens } from 'react-native-screens';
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
// The default on a phone. Without it, inactive tabs and screens stay focusable in a browser.
enableScreens();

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
