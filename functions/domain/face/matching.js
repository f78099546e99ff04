import { computeSimilarity } from './embeddings.js';

/** The lowest cosine similarity that is a match. A plant may only raise it. */
export const MIN_MATCH_THRESHOLD = 0.6;

/**
 * Returns `{ operator_id, score }` for the most similar of `templates`, or null when there are
 * none. A template is `{ operator_id, embedding }`.
 */
export function findNearestTemplate(embedding, templates) {
  let nearest = null;
  for (const template of templates) {
    const score = computeSimilarity(embedding, template.embedding);
    if (!nearest || score > nearest.score) nearest = { operator_id: template.operator_id, score };
  }
  return nearest;
}

/** Whether `operator` may check in. `operator` is undefined for an unknown id. */
export function isOperatorActive(operator) {
  return Boolean(operator?.active) && !operator.archived;
}

/**
 * Returns `{ operator, score }` for the operator whose face `embedding` shows, or null.
 * Inactive operators' templates take part in the search, so that an inactive operator is refused
 * and is not taken for the active operator who looks most like them.
 */
export function matchOperator(embedding, { templates, operatorsById, matchThreshold }) {
  const nearest = findNearestTemplate(embedding, templates);
  const threshold = matchThreshold > MIN_MATCH_THRESHOLD ? matchThreshold : MIN_MATCH_THRESHOLD;
  if (!nearest || !(nearest.score >= threshold)) return null;

  const operator = operatorsById[nearest.operator_id];
  return isOperatorActive(operator) ? { operator, score: nearest.score } : null;
}
