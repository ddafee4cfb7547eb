import type { RequestHandler } from 'express';
import type { FileStore } from '../adapters/files';
import { Refusal } from '../refusal';

/** A changed photo gets a new name, so each can be cached for good. */
export function servePhoto(files: FileStore): RequestHandler<{ name: string }> {
  return async (request, response) => {
    const bytes = await files.read(request.params.name);
    if (!bytes) throw new Refusal('not_found');
    response
      .set('Cache-Control', 'public, max-age=31536000, immutable')
      .type('jpeg')
      .send(bytes);
  };
}
