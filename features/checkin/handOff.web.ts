export const canShare: boolean = 'share' in navigator;

export async function share(text: string): Promise<void> {
  try {
    await navigator.share({ text });
  } catch (error) {
    const dismissed = error instanceof DOMException && error.name === 'AbortError';
    if (!dismissed) throw error;
  }
}

/** In a new tab: expo-linking would put the page in place of the host's waitlist. */
export async function openLink(url: string): Promise<void> {
  window.open(url, '_blank', 'noopener');
}
