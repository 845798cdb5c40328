const { createTransformer } = require('babel-jest');
const sucrase = require('sucrase');

const babelFor = (platform) =>
  createTransformer({ caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform } });

const syntaxOf = (path) => [/\.tsx?$/.test(path) ? 'typescript' : 'flow', ...(path.endsWith('.ts') ? [] : ['jsx'])];

/** A twentieth of Babel's time. Gives nothing for the newer Flow syntax, which Sucrase cannot read. */
function transformLibrary(source, path) {
  try {
    return sucrase.transform(source, {
      transforms: [...syntaxOf(path), 'imports', 'jest'],
      jsxRuntime: 'automatic',
      jsxImportSource: 'react-native-css-interop',
      production: true,
      disableESTransforms: true,
    });
  } catch {
    return undefined;
  }
}

/**
 * The presets' own transform for the app's code, and a quicker one for its libraries, with one cache for both presets:
 * outside production, the platform changes only the files that read `process.env.EXPO_OS`.
 */
exports.createTransformer = ({ platform }) => {
  const [own, shared] = [babelFor(platform), babelFor('ios')];
  const isOwn = (source) => source.includes('EXPO_OS');
  return {
    canInstrument: true,
    getCacheKey: (source, path, options) =>
      isOwn(source)
        ? own.getCacheKey(source, path, { ...options, configString: platform })
        : shared.getCacheKey(source, path, { ...options, configString: sucrase.getVersion() }),
    process: (source, path, options) =>
      isOwn(source)
        ? own.process(source, path, options)
        : (path.includes('node_modules') && transformLibrary(source, path)) || shared.process(source, path, options),
  };
};
