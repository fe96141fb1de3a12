import { Refusal } from '@worktime/domain';
import { Hono } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { cors } from 'hono/cors';
import { secureHeaders } from 'hono/secure-headers';
import manifest from '../../../package.json' with { type: 'json' };
import type { Services } from '../services.ts';
import type { Settings } from '../settings.ts';
import { errorResponse, refusalResponse } from './errors.ts';
import { openApiDocument } from './openapi.ts';
import type { Route } from './route.ts';
import { webApp } from './web-app.ts';

/** Fits the largest batch of actions, each with the longest notes. */
const LARGEST_BODY = 8 * 1024 * 1024;

const contentSecurityPolicy = {
  defaultSrc: ["'self'"],
  // React Native for Web writes its styles into the page.
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'data:', 'blob:'],
  frameAncestors: ["'none'"],
  baseUri: ["'self'"],
};

export function createApp(routes: Route[], services: Services, settings: Settings): Hono {
  const app = new Hono();
  if (settings.devAppOrigin) app.use(cors({ origin: settings.devAppOrigin, credentials: true }));
  app.use('/app/*', secureHeaders({ contentSecurityPolicy }));
  app.route('/', webApp());

  app.use(
    bodyLimit({
      maxSize: LARGEST_BODY,
      onError: (request) => refusalResponse(request, new Refusal('too_large')),
    }),
    (request, next) => {
      request.header('Cache-Control', 'no-store');
      request.header('X-Content-Type-Options', 'nosniff');
      return next();
    },
  );
  for (const route of routes) {
    app.on(route.method, route.path, (request) => route.respond(request, services));
  }
  app.get('/openapi.json', (request) => request.json(openApiDocument(routes, manifest.version)));
  app.notFound((request) => refusalResponse(request, new Refusal('not_found')));
  app.onError((error, request) => errorResponse(request, error, services.log));
  return app;
}
