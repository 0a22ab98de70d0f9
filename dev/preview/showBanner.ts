const VISIBLE_DURATION_MS = 15_000;

/** Stands in for what the phone's system would show: a message, a push or the share sheet. */
export function showBanner(heading: string, text: string, onClick?: () => void): void {
  document.querySelector('.preview-banner')?.remove();
  const banner = Object.assign(document.createElement('button'), { className: 'preview-banner' });
  banner.append(Object.assign(document.createElement('strong'), { textContent: heading }), text);
  banner.addEventListener('click', () => {
    banner.remove();
    onClick?.();
  });
  document.body.append(banner);
  setTimeout(() => banner.remove(), VISIBLE_DURATION_MS);
}
