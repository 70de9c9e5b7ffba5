const { transformSync } = require('esbuild');

module.exports = {
  process: (source, path) =>
    transformSync(source, {
      loader: path.endsWith('.ts') ? 'ts' : 'js',
      format: 'cjs',
      target: 'node22',
      supported: { 'dynamic-import': false },
      sourcemap: 'inline',
      sourcefile: path,
      // A global costs a hundred times more inside Jest's sandbox than a local does.
      banner: 'var { Math, Number, Infinity } = globalThis;',
    }),
};
