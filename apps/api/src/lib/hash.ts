import { createHash } from 'node:crypto';

export const sha256 = (content: string | Buffer) => createHash('sha256').update(content).digest();
