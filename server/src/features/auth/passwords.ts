import {hash, verify} from '@node-rs/argon2';

/** The library's defaults are Argon2id with OWASP's recommended cost: 19 MiB and 2 iterations. */
export function hashPassword(password: string): Promise<string> {
  return hash(password);
}

/** Does the same work without a `passwordHash`, so that the response time does not reveal who has an account. */
export async function verifyPassword(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) {
    return verify(passwordHash, password);
  }
  await hashPassword(password);
  return false;
}
