import { fileURLToPath } from 'node:url';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

const root = fileURLToPath(new URL('../../../../app/dist', import.meta.url));

/** Files whose name holds a hash of their content. */
const HASHED = /^\/app\/(_expo|assets)\//;

export function webApp(): Hono {
  const page = serveStatic({ root, path: 'index.html', precompressed: true });
  return new Hono()
    .get('/', (request) => request.redirect('/app/'))
    .get('/app', (request) => request.redirect('/app/'))
    .get(
      '/app/*',
      (request, next) => {
        const lasts = HASHED.test(request.req.path);
        request.header('Cache-Control', lasts ? 'public, max-age=31536000, immutable' : 'no-cache');
        return next();
      },
      serveStatic({
        root,
        precompressed: true,
        rewriteRequestPath: (path) => path.slice('/app'.length),
      }),
      // Each screen has a URL of its own, and the one page serves them all.
      (request, next) => (HASHED.test(request.req.path) ? next() : page(request, next)),
    );
}
