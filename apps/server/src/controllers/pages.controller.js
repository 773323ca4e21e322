import { negotiateLanguage, renderErrorPage, renderPage } from '../lib/pages.js';
import { findCertificateBySlug } from '../services/certificates.service.js';

function renderLegalPage(request, documentKey) {
  const { config } = request.context;
  return renderPage('legal', negotiateLanguage(request), {
    documentKey,
    operatorName: config.OPERATOR_NAME,
    operatorEmail: config.OPERATOR_EMAIL,
  });
}

/** Handles `GET /c/:slug`. */
export async function getCertificatePage(request, response) {
  const certificate = await findCertificateBySlug(request.context, request.params.slug);
  response.set('X-Robots-Tag', 'noindex');
  if (certificate) {
    const publicUrl = request.context.config.PUBLIC_URL;
    response.send(renderPage('certificate', certificate.language, { certificate, publicUrl }));
  } else {
    response.status(404).send(renderErrorPage(request, 404));
  }
}

/** Handles `GET /privacy`. */
export function getPrivacyPage(request, response) {
  response.send(renderLegalPage(request, 'privacy'));
}

/** Handles `GET /terms`. */
export function getTermsPage(request, response) {
  response.send(renderLegalPage(request, 'terms'));
}
