import { array, boolean, object, string } from 'yup';
import { createMessage, documentId, INVALID_MESSAGE } from '../common/index.js';
import { computeSimilarity, EMBEDDING_LENGTH, FACE_MODEL_ID } from './embeddings.js';
import { findNearestTemplate } from './matching.js';

export const ENROLMENT_CAPTURE_COUNT = 3;

// Single captures are noisier than templates, so two captures of one person score lower than a
// capture against a template, and the templates of two lookalikes score higher.
const SAME_PERSON_THRESHOLD = 0.5;
const DUPLICATE_THRESHOLD = 0.7;

/** One byte for each component, in base64, and not all of them zero. */
const ENCODED_EMBEDDING_PATTERN = new RegExp(
  `^(?!A+$)[A-Za-z0-9+/]{${(EMBEDDING_LENGTH / 3) * 4}}$`,
);

const CONSENT_MESSAGE = createMessage('face:errors.consentRequired');

export const faceEnrolmentSchema = object({
  operator_id: documentId(),
  has_consent: boolean().isTrue(CONSENT_MESSAGE).required(CONSENT_MESSAGE),
  model_id: string()
    .oneOf([FACE_MODEL_ID], createMessage('face:errors.unsupportedModel'))
    .required(INVALID_MESSAGE),
  embeddings: array(string().matches(ENCODED_EMBEDDING_PATTERN).required())
    .length(ENROLMENT_CAPTURE_COUNT, INVALID_MESSAGE)
    .required(INVALID_MESSAGE),
});

/** Returns whether every pair of `embeddings` shows one person. */
export function isSamePerson(embeddings) {
  return embeddings.every((first, index) =>
    embeddings
      .slice(index + 1)
      .every((second) => computeSimilarity(first, second) >= SAME_PERSON_THRESHOLD),
  );
}

/** Returns the id of the operator in `templates` who already has this face, or null. */
export function findDuplicateOperatorId(templateEmbedding, templates) {
  const nearest = findNearestTemplate(templateEmbedding, templates);
  return nearest && nearest.score >= DUPLICATE_THRESHOLD ? nearest.operator_id : null;
}
