/** Returns `value` without a trailing slash. Throws unless it is a plain HTTPS URL. */
function parseServerUrl(value = '') {
  const url = URL.canParse(value) ? new URL(value) : null;
  if (url?.protocol !== 'https:' || url.href !== `${url.origin}${url.pathname}`) {
    throw new Error(
      'REDSTAKE_SERVER_URL must be an https:// URL without credentials, query or fragment, ' +
        `but is "${value}". See docs/releasing.md.`,
    );
  }
  return url.href.replace(/\/+$/, '');
}

/** Inlines the server's address, so that a missing or invalid one fails the build, not the launch. */
function inlineServerUrl({ types }) {
  return {
    visitor: {
      MemberExpression(path) {
        if (path.matchesPattern('process.env.REDSTAKE_SERVER_URL')) {
          path.replaceWith(types.stringLiteral(parseServerUrl(process.env.REDSTAKE_SERVER_URL)));
        }
      },
    },
  };
}

// Jest runs in Node, where the variable is read at run time.
module.exports = (api) => ({ plugins: api.env('test') ? [] : [inlineServerUrl] });
