const VISIBLE_DURATION_MS = 4000;

interface BannerContent {
  id?: string;
  title: string;
  body: string;
}

/** Stands in for what the operating system shows over the app. */
export function showSystemBanner(
  {id = '', title, body}: BannerContent,
  onPress?: () => void,
): void {
  const banner = Object.assign(document.createElement('button'), {
    id,
    className: 'system-banner',
    ariaLabel: 'System banner',
    onclick() {
      banner.remove();
      onPress?.();
    },
  });
  Object.assign(banner.dataset, {title, body});
  document.querySelector('.system-banner')?.remove();
  document.body.append(banner);
  setTimeout(() => banner.remove(), VISIBLE_DURATION_MS);
}

export function hideSystemBanner(id: string): void {
  document.getElementById(id)?.remove();
}
