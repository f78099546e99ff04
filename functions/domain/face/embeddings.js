import { fromByteArray, toByteArray } from 'base64-js';

/** Identifies the embedder and its alignment. Embeddings of different ids are not comparable. */
export const FACE_MODEL_ID = 'mobilefacenet-192-v1';
export const EMBEDDING_LENGTH = 192;

const INT8_MAX = 127;

function computeDotProduct(first, second) {
  let sum = 0;
  for (let index = 0; index < EMBEDDING_LENGTH; index++) sum += first[index] * second[index];
  return sum;
}

function normalizeVector(vector) {
  const norm = Math.sqrt(computeDotProduct(vector, vector));
  if (!(norm > 0)) throw new RangeError(`An embedding needs a positive norm, but has ${norm}.`);
  const unitVector = new Float32Array(EMBEDDING_LENGTH);
  for (let index = 0; index < EMBEDDING_LENGTH; index++) unitVector[index] = vector[index] / norm;
  return unitVector;
}

/** Returns the cosine similarity of two unit embeddings. Rounding cannot take it above 1. */
export function computeSimilarity(first, second) {
  return Math.min(computeDotProduct(first, second), 1);
}

/** Returns the mean of `embeddings`, scaled to unit length. */
export function averageEmbeddings(embeddings) {
  const sum = new Float32Array(EMBEDDING_LENGTH);
  for (const embedding of embeddings) {
    for (let index = 0; index < EMBEDDING_LENGTH; index++) sum[index] += embedding[index];
  }
  return normalizeVector(sum);
}

/** Quantizes an embedding to int8 and returns it as 256 base64 characters. */
export function encodeEmbedding(embedding) {
  const scale = INT8_MAX / Math.max(...embedding.map(Math.abs));
  const quantized = Int8Array.from(embedding, (value) => Math.round(value * scale));
  return fromByteArray(new Uint8Array(quantized.buffer));
}

/** Returns the unit embedding that `encodeEmbedding` encoded. */
export function decodeEmbedding(encodedEmbedding) {
  return normalizeVector(new Int8Array(toByteArray(encodedEmbedding).buffer));
}

/** Converts delivered `{ operator_id, template }` records to `{ operator_id, embedding }`. */
export function decodeTemplates(encodedTemplates) {
  return encodedTemplates.map(({ operator_id, template }) => ({
    operator_id,
    embedding: decodeEmbedding(template),
  }));
}
