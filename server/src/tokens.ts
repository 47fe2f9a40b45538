import {hash, randomBytes} from 'node:crypto';

/** Returns 128 random bits in hex, which has no punctuation that a messaging app could cut from a link. */
export function generateToken(): string {
  return randomBytes(16).toString('hex');
}

export function hashToken(token: string): string {
  return hash('sha256', token);
}
