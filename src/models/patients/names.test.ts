import { expect, it } from 'vitest';
import { byName, listName } from './names';

it('puts a family name before a longer one that starts with it', () => {
  const people = [
    { first_name: 'Ana', last_name: 'Garcia-Lopez' },
    { first_name: 'Maria', last_name: 'Garcia' },
    { first_name: 'Luis', last_name: 'Garcia' },
  ];
  expect(people.sort(byName).map(listName)).toEqual(['Garcia, Luis', 'Garcia, Maria', 'Garcia-Lopez, Ana']);
});
