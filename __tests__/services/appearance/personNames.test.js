import { getFirstName } from '../../../utils/personNames.js';

test.each(['Priya Nair', 'Nair, Priya', 'Priya'])('the first name of "%s" is Priya', (fullName) => {
  expect(getFirstName({ full_name: fullName })).toBe('Priya');
});
