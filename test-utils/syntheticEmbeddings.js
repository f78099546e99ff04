import { EMBEDDING_LENGTH } from '@shiftmark/domain';

/** Returns a unit embedding. Those of different `axis` have a similarity of 0. */
export function createAxisEmbedding(axis) {
  const embedding = new Float32Array(EMBEDDING_LENGTH);
  embedding[axis] = 1;
  return embedding;
}

/** Returns a unit embedding whose similarity to `createAxisEmbedding(axis)` is `similarity`. */
export function createSimilarEmbedding(axis, similarity) {
  const embedding = new Float32Array(EMBEDDING_LENGTH);
  embedding[axis] = similarity;
  embedding[EMBEDDING_LENGTH - 1] = Math.sqrt(1 - similarity ** 2);
  return embedding;
}
