export function createFakeHaptics() {
  const playedEffects = [];

  return {
    playSuccess() {
      playedEffects.push('success');
    },
    playSelection() {
      playedEffects.push('selection');
    },

    playedEffects,
  };
}
