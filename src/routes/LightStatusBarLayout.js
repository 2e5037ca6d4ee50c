import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

function FocusedLightStatusBar() {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}

/** The `layout` of a screen whose top edge is dark in both color schemes. */
export function LightStatusBarLayout({ children }) {
  return (
    <>
      <FocusedLightStatusBar />
      {children}
    </>
  );
}
