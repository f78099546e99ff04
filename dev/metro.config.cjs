const { join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const serveFaceRuntime = require('./metroMiddleware.cjs');

const repositoryRoot = join(__dirname, '..');
const config = getDefaultConfig(__dirname);
config.watchFolders = [repositoryRoot];
config.resolver.nodeModulesPaths = [join(repositoryRoot, 'node_modules')];
// Without this, writing a screenshot makes the open pages refresh.
config.resolver.blockList.push(/[\\/]screenshots[\\/].*\.png$/);
config.resolver.assetExts.push('tflite');
config.server.enhanceMiddleware = (middleware) => (request, response, next) =>
  serveFaceRuntime(request, response, () => middleware(request, response, next));

module.exports = config;
