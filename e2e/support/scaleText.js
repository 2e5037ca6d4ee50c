/**
 * Runs in the page. Scales text as a phone's font size setting does; a `fontScale` of 1 undoes it.
 * It uses animations because they override styles without editing the ones that React manages.
 */
export function scaleText(fontScale) {
  const ANIMATION_ID = 'text-scale';

  // react-native-web passes neither prop to the DOM, so they are read from the React tree.
  function findMaxFontScale(element) {
    const fiberKey = Object.keys(element).find((key) =>
      key.startsWith('__reactFiber'),
    );
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } =
        fiber.memoizedProps ?? {};
      if (allowFontScaling === false) {
        return 1;
      }
      if (maxFontSizeMultiplier) {
        return maxFontSizeMultiplier;
      }
    }
    return Infinity;
  }

  function computeScaledStyle(element) {
    const scale = Math.min(fontScale, findMaxFontScale(element));
    const scaleLength = (length) =>
      length === 'normal' ? length : `${parseFloat(length) * scale}px`;
    const { fontSize, lineHeight } = getComputedStyle(element);
    return {
      fontSize: scaleLength(fontSize),
      lineHeight: scaleLength(lineHeight),
    };
  }

  const hasOwnText = (element) =>
    element.matches('input, textarea') ||
    [...element.childNodes].some(
      (node) => node instanceof Text && node.data.trim(),
    );

  document
    .getAnimations()
    .filter(({ id }) => id === ANIMATION_ID)
    .forEach((animation) => animation.cancel());
  if (fontScale === 1) {
    return;
  }

  const elements = [...document.body.querySelectorAll('*')].filter(hasOwnText);
  // Every size is read before any is changed, because children inherit it.
  const styles = elements.map(computeScaledStyle);
  elements.forEach((element, index) =>
    element.animate(styles[index], { id: ANIMATION_ID, fill: 'forwards' }),
  );
}
