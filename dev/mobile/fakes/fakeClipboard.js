/** `text` is what was last copied. */
export function createFakeClipboard() {
  const clipboard = {
    text: null,
    async copyText(text) {
      clipboard.text = text;
    },
  };
  return clipboard;
}
