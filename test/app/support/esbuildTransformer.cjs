const { hash } = require('node:crypto');
const { transformSync, version } = require('esbuild');

const options = { format: 'cjs', loader: 'jsx', jsx: 'automatic' };

/** A Jest transformer for libraries that ship ES modules with no Flow types. */
module.exports = {
  getCacheKey: (source) => hash('sha1', JSON.stringify([version, options, source])),
  process: (source) => ({ code: transformSync(source, options).code }),
};
