const STOP_COUNT = 13;

/** Returns the gradient stops of `hexColor`, eased because a linear fade leaves visible edges. */
export function buildFadeColors(hexColor, startOpacity, endOpacity) {
  return Array.from({ length: STOP_COUNT }, (_, index) => {
    const progress = (1 - Math.cos((Math.PI * index) / (STOP_COUNT - 1))) / 2;
    const opacity = startOpacity + (endOpacity - startOpacity) * progress;
    const alpha = Math.round(opacity * 255);
    return hexColor + alpha.toString(16).padStart(2, '0');
  });
}
