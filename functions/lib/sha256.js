import { createHash } from 'node:crypto';

export function computeSha256(text) {
  return createHash('sha256').update(text).digest('hex');
}
