const { readFaceAsset } = require('./face/readFaceAsset.js');

/** Serves the browser preview's face models, inference runtime and sample faces. */
module.exports = function serveFaceAssets(request, response, next) {
  const asset = readFaceAsset(new URL(request.url, 'http://localhost'));
  if (!asset) return next();
  response.writeHead(200, { 'Content-Type': asset.contentType });
  response.end(asset.body);
};
