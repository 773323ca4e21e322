import { Router } from 'express';
import * as certificatesController from '../controllers/certificates.controller.js';

/** Returns the routes under `/certificates`. */
export function createCertificatesRouter() {
  return Router()
    .post('/', certificatesController.publishCertificate)
    .delete('/:certificateId', certificatesController.unpublishCertificate);
}
