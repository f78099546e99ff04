import { OPERATION_TYPES, REVIEW_CAUSES } from '@shiftmark/domain';
import texts from '../../../localization/locales/en/records.json';

test('each review cause has a text', () => {
  expect(Object.keys(texts.reviewCauses).sort()).toEqual([...REVIEW_CAUSES].sort());
});

test('each operation type has a label', () => {
  expect(Object.keys(texts.operationTypes).sort()).toEqual(Object.values(OPERATION_TYPES).sort());
});
