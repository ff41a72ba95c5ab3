async function share(text: string): Promise<void> {
  try {
    await navigator.share({ text });
  } catch (error) {
    // Closing the share sheet is no failure.
    if (!(error instanceof DOMException && error.name === 'AbortError'))
      throw error;
  }
}

export const sendText = 'share' in navigator ? share : null;
