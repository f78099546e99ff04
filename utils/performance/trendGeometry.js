const AXIS_STEP = 0.1;

/** Returns the bottom, middle and top of an axis in whole tens of percent that holds `ratios`. */
export function getAxisTicks(ratios) {
  const topStep = Math.min(10, Math.max(2, Math.floor(Math.max(...ratios) / AXIS_STEP) + 1));
  const bottomStep = Math.min(topStep - 2, Math.floor(Math.min(...ratios) / AXIS_STEP));
  return [bottomStep, (bottomStep + topStep) / 2, topStep].map((step) => step * AXIS_STEP);
}

/** Splits `points` at each null into the runs that a line joins, so that a day off is a gap. */
export function splitIntoRuns(points) {
  const runs = [[]];
  for (const point of points) {
    if (point === null) runs.push([]);
    else runs[runs.length - 1].push(point);
  }
  return runs.filter((run) => run.length > 0);
}
