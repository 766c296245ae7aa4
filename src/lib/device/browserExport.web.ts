export function downloadFile(file: globalThis.File): void {
  const url = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href: url, download: file.name }).click();
  URL.revokeObjectURL(url);
}

/** Closing the sheet without sharing is not a failure. */
export async function openShareSheet(data: ShareData): Promise<void> {
  await navigator.share(data).catch((error: Error) => {
    if (error.name !== 'AbortError') throw error;
  });
}
