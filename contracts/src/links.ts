export const APP_URL_PREFIX = 'porchnote://';

/** The server has a page at `<PUBLIC_URL>/<target>/<id>` that opens `porchnote://<target>/<id>`. */
export type LinkTarget = 'invite' | 'board' | 'listing' | 'reset-password';

export function formatPublicLink(
  publicUrl: string,
  target: LinkTarget,
  id: string,
): string {
  return `${publicUrl}/${target}/${encodeURIComponent(id)}`;
}

export function formatAppLink(target: LinkTarget, id: string): string {
  return `${APP_URL_PREFIX}${target}/${encodeURIComponent(id)}`;
}

/** Finds the token of a `target` link in `text`, which may be a whole pasted message. */
export function findLinkToken(text: string, target: LinkTarget): string | null {
  return new RegExp(`/${target}/([\\w-]+)`, 'i').exec(text)?.[1] ?? null;
}
