export function sendText(text: string): Promise<void> {
  return navigator.share({ text });
}
