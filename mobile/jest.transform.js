const { createTransformer } = require('babel-jest');

const babelFor = (platform) => createTransformer({ caller: { name: 'metro', bundler: 'jest', platform } });

/**
 * The presets' own transform, with one cache for both. Most of a cold run goes on transforming React Native, and outside
 * production the platform changes only the files that read `process.env.EXPO_OS`.
 */
exports.createTransformer = ({ platform }) => {
  const [own, shared] = [babelFor(platform), babelFor('ios')];
  const isOwn = (source) => source.includes('EXPO_OS');
  return {
    canInstrument: true,
    getCacheKey: (source, path, options) =>
      isOwn(source)
        ? own.getCacheKey(source, path, { ...options, configString: platform })
        : shared.getCacheKey(source, path, { ...options, configString: '' }),
    process: (source, path, options) => (isOwn(source) ? own : shared).process(source, path, options),
  };
};
