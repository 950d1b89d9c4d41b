const { default: createCacheKeyFunction } = require('@jest/create-cache-key-function');
const { createTransformer: createBabelTransformer } = require('babel-jest');
const { existsSync, mkdirSync, readFileSync } = require('node:fs');
const { join } = require('node:path');
const writeFileAtomic = require('write-file-atomic');

const configFile = require.resolve('../../mobile/babel.config.js');
const getSourceKey = createCacheKeyFunction(
  [__filename, configFile, require.resolve('../../package-lock.json')],
  [configFile],
);

/**
 * babel-jest with one cache for all projects. Jest keeps a cache for each project, so iOS and
 * Android would both compile the whole app, although only `process.env.EXPO_OS` differs.
 */
exports.createTransformer = function createTransformer({ platform }) {
  const babelTransformer = createBabelTransformer({
    configFile,
    caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
  });

  function getCacheKey(source, path, options) {
    const sourceKey = getSourceKey(source, path, options);
    return source.includes('EXPO_OS') ? `${sourceKey}-${platform}` : sourceKey;
  }

  function transformSource(source, path, options) {
    const cacheDirectory = join(options.config.cacheDirectory, 'babel');
    const cachePath = join(cacheDirectory, getCacheKey(source, path, options));
    if (existsSync(cachePath)) return JSON.parse(readFileSync(cachePath, 'utf8'));

    const result = babelTransformer.process(source, path, options);
    mkdirSync(cacheDirectory, { recursive: true });
    writeFileAtomic.sync(cachePath, JSON.stringify(result), { fsync: false });
    return result;
  }

  return { canInstrument: true, getCacheKey, process: transformSource };
};
