export interface Fallible {
  /** While true, each call rejects. */
  isFailing: boolean;
}

export function throwIfFailing({isFailing}: Fallible): void {
  if (isFailing) {
    throw new Error('The fake refused the call because isFailing is true');
  }
}
