import { fileURLToPath } from 'node:url';
import express from 'express';
import * as pagesController from '../controllers/pages.controller.js';

const serveAssets = express.static(fileURLToPath(new URL('../public', import.meta.url)), {
  setHeaders(response) {
    response.setHeader('Cache-Control', 'public, max-age=86400');
    // Messengers embed the link-preview image in their own pages.
    response.setHeader('Cross-Origin-Resource-Policy', 'cross-origin');
  },
});

/**
 * Returns the HTML pages and their assets. They bypass the OpenAPI validator, which would reject
 * the tracking parameters that social networks append to a shared link.
 */
export function createPagesRouter() {
  return express
    .Router()
    .use('/assets', serveAssets)
    .get('/c/:slug', pagesController.getCertificatePage)
    .get('/privacy', pagesController.getPrivacyPage)
    .get('/terms', pagesController.getTermsPage);
}
