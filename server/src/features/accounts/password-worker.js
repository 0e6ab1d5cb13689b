// JavaScript, because a worker thread on Node 20 cannot load TypeScript. tsc checks it through the JSDoc types.
import { constants, setPriority } from 'node:os';
import { compareSync, hashSync } from 'bcryptjs';

// On Linux a priority applies to the calling thread alone, so hashing yields the CPU to opens.
if (process.platform === 'linux') setPriority(constants.priority.PRIORITY_LOW);

/**
 * @param {{ digest: string, cost: number }} task
 * @returns {string}
 */
export function hashDigest({ digest, cost }) {
  return hashSync(digest, cost);
}

/**
 * @param {{ digest: string, passwordHash: string }} task
 * @returns {boolean}
 */
export function verifyDigest({ digest, passwordHash }) {
  return compareSync(digest, passwordHash);
}
