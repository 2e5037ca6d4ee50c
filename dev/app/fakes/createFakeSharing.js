export function createFakeSharing() {
  const shares = [];

  return {
    async shareText(message) {
      shares.push({ type: 'text', message });
    },
    async shareViewAsImage(viewRef) {
      if (!viewRef.current) {
        throw new Error('viewRef is not attached to a mounted view');
      }
      shares.push({ type: 'image' });
    },

    shares,
  };
}
