// A transform maps crop pixels to image pixels: `origin + x * columnStep + y * rowStep`.

export function applyTransform({ origin, columnStep, rowStep }, { x, y }) {
  return {
    x: origin.x + x * columnStep.x + y * rowStep.x,
    y: origin.y + x * columnStep.y + y * rowStep.y,
  };
}

/** Returns the rotation and scale given by `columnStep` that maps `cropPoint` to `imagePoint`. */
function createSimilarityTransform(columnStep, cropPoint, imagePoint) {
  const rowStep = { x: -columnStep.y, y: columnStep.x };
  const offset = applyTransform({ origin: { x: 0, y: 0 }, columnStep, rowStep }, cropPoint);
  return {
    origin: { x: imagePoint.x - offset.x, y: imagePoint.y - offset.y },
    columnStep,
    rowStep,
  };
}

/** Returns the transform of a `cropSize` crop of the image square at `center`, turned by `angle`. */
export function createSquareTransform({ center, side, angle }, cropSize) {
  const scale = side / cropSize;
  const columnStep = { x: scale * Math.cos(angle), y: scale * Math.sin(angle) };
  const cropCenter = { x: (cropSize - 1) / 2, y: (cropSize - 1) / 2 };
  return createSimilarityTransform(columnStep, cropCenter, center);
}

export function computeCentroid(points) {
  return {
    x: points.reduce((sum, { x }) => sum + x, 0) / points.length,
    y: points.reduce((sum, { y }) => sum + y, 0) / points.length,
  };
}

/** Returns the least-squares similarity transform from `cropPoints` to `imagePoints`. */
export function fitSimilarityTransform(cropPoints, imagePoints) {
  const cropCentroid = computeCentroid(cropPoints);
  const imageCentroid = computeCentroid(imagePoints);
  let dotSum = 0;
  let crossSum = 0;
  let squareSum = 0;
  cropPoints.forEach((cropPoint, index) => {
    const cropX = cropPoint.x - cropCentroid.x;
    const cropY = cropPoint.y - cropCentroid.y;
    const imageX = imagePoints[index].x - imageCentroid.x;
    const imageY = imagePoints[index].y - imageCentroid.y;
    dotSum += cropX * imageX + cropY * imageY;
    crossSum += cropX * imageY - cropY * imageX;
    squareSum += cropX * cropX + cropY * cropY;
  });
  const columnStep = { x: dotSum / squareSum, y: crossSum / squareSum };
  return createSimilarityTransform(columnStep, cropCentroid, imageCentroid);
}
