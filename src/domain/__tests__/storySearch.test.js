import { filterStoriesByTitle } from '../storySearch';

const story = { title: 'José’s first well' };
const stories = [story, { title: 'The first rain' }];

it.each([
  ['another case', 'WELL'],
  ['no accent', 'jose'],
  ['a straight apostrophe', "José's"],
  ['words in another order', ' well  first '],
  ['full-width letters', 'ｗｅｌｌ'],
])('finds a title typed with %s', (description, searchText) => {
  expect(filterStoriesByTitle(stories, searchText)).toEqual([story]);
});

it('reads pattern characters as text', () => {
  expect(filterStoriesByTitle(stories, '.*(')).toEqual([]);
});
