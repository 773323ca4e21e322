/** The server's address in a release build. `.babelrc.js` validates and inlines it at build time. */
export const SERVER_URL = process.env.REDSTAKE_SERVER_URL;
