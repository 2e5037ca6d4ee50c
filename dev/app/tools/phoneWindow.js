import { Dimensions } from 'react-native';

const NARROWEST_PHONE_WIDTH = 320;
const NOTCHED_PHONE_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const NARROWEST_PHONE_INSETS = { top: 20, right: 0, bottom: 0, left: 0 };

let fontScale = 1;

// `Dimensions.set` throws in a browser, so this edits the object that `Dimensions.get` returns.
function overrideDimensions() {
  Object.assign(Dimensions.get('window'), {
    width: document.body.clientWidth,
    height: document.body.clientHeight,
    fontScale,
  });
}

/** Makes the app take the body, which tools.css can shrink to a phone frame, as its window. */
export function emulatePhoneWindow() {
  overrideDimensions();
  Dimensions.addEventListener('change', overrideDimensions);
}

/** Changes the `fontScale` that layouts read. The browser does not scale the text itself. */
export function setFontScale(nextFontScale) {
  fontScale = nextFontScale;
  window.visualViewport.dispatchEvent(new Event('resize'));
}

export function getSafeAreaInsets(windowWidth) {
  return windowWidth > NARROWEST_PHONE_WIDTH
    ? NOTCHED_PHONE_INSETS
    : NARROWEST_PHONE_INSETS;
}
