import {APP_URL_PREFIX} from '@porchnote/contracts';
import type {FastifyReply} from 'fastify';
import Mustache from 'mustache';
import type {Config} from '../../config';
import {LAYOUT, type PageTemplate} from './templates';

// The pages run no script. Helmet's default policy would also send the form to https from a plain http server.
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; img-src data:; form-action 'self'; base-uri 'none'; frame-ancestors 'none'";

export function sendPage(
  reply: FastifyReply,
  config: Config,
  {title, content}: PageTemplate,
  values: object = {},
): FastifyReply {
  const stores = [
    {name: 'App Store', url: config.APP_STORE_URL},
    {name: 'Google Play', url: config.PLAY_STORE_URL},
  ].filter(store => store.url);
  const view = {appLink: APP_URL_PREFIX, stores, ...values};
  return reply
    .type('text/html; charset=utf-8')
    .header('Content-Security-Policy', CONTENT_SECURITY_POLICY)
    .send(Mustache.render(LAYOUT, view, {title, content}));
}
