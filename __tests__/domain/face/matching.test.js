import {
  averageEmbeddings,
  computeSimilarity,
  decodeEmbedding,
  EMBEDDING_LENGTH,
  encodeEmbedding,
  matchOperator,
} from '@shiftmark/domain';
import * as fc from 'fast-check';
import {
  createAxisEmbedding,
  createSimilarEmbedding,
} from '../../../test-utils/syntheticEmbeddings.js';

function createGallery({ priya = {}, matchThreshold = 0.6 } = {}) {
  return {
    templates: [
      { operator_id: 'priya', embedding: createAxisEmbedding(0) },
      { operator_id: 'omar', embedding: createAxisEmbedding(1) },
    ],
    operatorsById: {
      priya: { id: 'priya', active: true, archived: false, ...priya },
      omar: { id: 'omar', active: true, archived: false },
    },
    matchThreshold,
  };
}

describe('matchOperator', () => {
  test('returns the most similar operator with the score', () => {
    const match = matchOperator(createSimilarEmbedding(1, 0.8), createGallery());
    expect(match).toMatchObject({ operator: { id: 'omar' }, score: expect.closeTo(0.8) });
  });

  test('accepts a similarity of exactly 0.60', () => {
    expect(matchOperator(createSimilarEmbedding(0, 0.6), createGallery())).not.toBeNull();
  });

  test('refuses a similarity of 0.599', () => {
    expect(matchOperator(createSimilarEmbedding(0, 0.599), createGallery())).toBeNull();
  });

  test('applies a raised plant threshold', () => {
    const gallery = createGallery({ matchThreshold: 0.7 });
    expect(matchOperator(createSimilarEmbedding(0, 0.65), gallery)).toBeNull();
  });

  test.each([0.3, null, NaN])('keeps 0.60 when the plant threshold is %s', (matchThreshold) => {
    const gallery = createGallery({ matchThreshold });
    expect(matchOperator(createSimilarEmbedding(0, 0.5), gallery)).toBeNull();
  });

  test.each([{ active: false }, { archived: true }])('refuses %j at a score of 0.95', (priya) => {
    expect(matchOperator(createSimilarEmbedding(0, 0.95), createGallery({ priya }))).toBeNull();
  });

  test('does not take an inactive operator for an active lookalike', () => {
    const embedding = createAxisEmbedding(0).fill(0.76, 0, 1).fill(0.65, 1, 2);
    expect(matchOperator(embedding, createGallery({ priya: { active: false } }))).toBeNull();
  });

  test('refuses a template whose operator is unknown', () => {
    const gallery = { ...createGallery(), operatorsById: {} };
    expect(matchOperator(createAxisEmbedding(0), gallery)).toBeNull();
  });

  test('refuses everyone when nobody is enrolled', () => {
    expect(matchOperator(createAxisEmbedding(0), { ...createGallery(), templates: [] })).toBeNull();
  });
});

describe('embedding encoding', () => {
  const embeddings = fc
    .array(fc.integer({ min: -1000, max: 1000 }), {
      minLength: EMBEDDING_LENGTH,
      maxLength: EMBEDDING_LENGTH,
    })
    .map((values) => averageEmbeddings([values]));

  test('keeps the direction of any embedding, with a similarity of at most 1', () => {
    fc.assert(
      fc.property(embeddings, (embedding) => {
        const similarity = computeSimilarity(
          embedding,
          decodeEmbedding(encodeEmbedding(embedding)),
        );
        return similarity > 0.999 && similarity <= 1;
      }),
      { seed: 1 },
    );
  });

  test('rejects a zero vector', () => {
    expect(() => decodeEmbedding('A'.repeat(256))).toThrow('positive norm');
  });
});
