import * as certificatesService from '../services/certificates.service.js';

/** Handles `POST /certificates`. */
export async function publishCertificate(request, response) {
  response.json(await certificatesService.publishCertificate(request.context, request.body));
}

/** Handles `DELETE /certificates/:certificateId`. */
export async function unpublishCertificate(request, response) {
  await certificatesService.unpublishCertificate(request.context, request.params.certificateId);
  response.status(204).end();
}
