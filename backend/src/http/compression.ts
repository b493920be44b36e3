import compress from '@fastify/compress';
import type { FastifyInstance } from 'fastify';
import { constants } from 'node:zlib';

/** Above the size of a student's 50 revealed tasks, so that a class causes no compression work. */
const MIN_COMPRESSED_BODY_BYTES = 64 * 1024;

export async function registerCompression(app: FastifyInstance): Promise<void> {
  await app.register(compress, {
    encodings: ['gzip'],
    threshold: MIN_COMPRESSED_BODY_BYTES,
    zlibOptions: { level: constants.Z_BEST_SPEED },
    globalDecompression: false,
  });
}
