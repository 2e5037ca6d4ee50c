export function createFakeClipboard() {
  const clipboard = {
    readText: async () => clipboard.text,
    async writeText(text) {
      clipboard.text = text;
    },

    text: '',
  };
  return clipboard;
}
