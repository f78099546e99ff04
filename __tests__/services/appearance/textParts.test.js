import { joinTextParts } from '../../../utils/textParts.js';

test('missing parts are left out', () => {
  expect(joinTextParts(['Priya Nair', null, '', 'CNC-04'])).toBe('Priya Nair · CNC-04');
});

test('each part is isolated when one runs right to left', () => {
  expect(joinTextParts(['WO-1042', 'خراطة'])).toBe('\u2068WO-1042\u2069 · \u2068خراطة\u2069');
});

test('nested right-to-left parts keep the order of a flat list', () => {
  const nestedText = joinTextParts([joinTextParts(['WO-1042', 'خراطة']), 'عمود']);
  expect(nestedText).toBe(joinTextParts(['WO-1042', 'خراطة', 'عمود']));
});
