import cors from 'cors';
import express from 'express';
import { createApp } from '../src/app.js';
import { applyControlHeaders } from './controls.js';

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

/** Wraps the application with CORS for the browser preview, and with the `X-Dev-*` headers. */
export function createDevApp(dependencies) {
  return express()
    .use(cors({ origin: LOOPBACK_ORIGIN, maxAge: 600 }))
    .use(applyControlHeaders)
    .use(createApp(dependencies));
}
