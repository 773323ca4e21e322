import helmet from 'helmet';

function disableCaching(request, response, next) {
  response.setHeader('Cache-Control', 'no-store');
  next();
}

/** Allows pages only same-origin styles, fonts and images, and keeps responses out of caches. */
export const setSecurityHeaders = [
  helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        styleSrc: ["'self'"],
        fontSrc: ["'self'"],
        imgSrc: ["'self'"],
        baseUri: ["'none'"],
        formAction: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
    xFrameOptions: { action: 'deny' },
  }),
  disableCaching,
];
