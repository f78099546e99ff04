// Times are whole milliseconds, so that sums are exact in every grouping and order.
import { sumBy } from '../common/index.js';

const sumValues = (values) => sumBy(values, (value) => value);

/** Splits the integer `total` in proportion to `weights`, into integers that add up to it. */
export function apportionTotal(total, weights) {
  const weightSum = sumValues(weights);
  let cumulativeWeight = 0;
  let assignedTotal = 0;
  return weights.map((weight) => {
    cumulativeWeight += weight;
    const cumulativeShare = weightSum > 0 ? Math.round((total * cumulativeWeight) / weightSum) : 0;
    const share = cumulativeShare - assignedTotal;
    assignedTotal = cumulativeShare;
    return share;
  });
}

/**
 * Raises negative `values` to 0 and lowers the others to match, so that the result adds up to
 * `max(0, sum of values)`. The first value gives all it can before the rest give in proportion.
 */
export function absorbNegativeValues(values) {
  const total = Math.max(0, sumValues(values));
  const otherValues = values.slice(1).map((value) => Math.max(0, value));
  const otherTotal = Math.min(total, sumValues(otherValues));
  return [total - otherTotal, ...apportionTotal(otherTotal, otherValues)];
}
