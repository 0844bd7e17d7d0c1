import { DEFAULT_FILTERS, describeImpossibleFilter } from './filters';

function describeFilter(filters, counts) {
  const categories = [
    { id: 'cafe', placeCount: 9, withHoursCount: 0, withRatingCount: 0, ...counts },
  ];
  return describeImpossibleFilter(
    { ...DEFAULT_FILTERS, ...filters },
    { name: 'Helsinki', categories },
  );
}

test.each([
  [{}, { placeCount: 0 }, 'are on the map'],
  [{ openNow: true }, {}, 'list their hours'],
  [{ minOpenMin: 15 }, {}, 'list their hours'],
  [{ minRating: 3 }, {}, 'have a rating'],
])('%j with the counts %j warns that no cafés %s', (filters, counts, expected) => {
  expect(describeFilter(filters, counts)).toContain(`No cafés in Helsinki ${expected}`);
});

test('filters that one place can match give no warning', () => {
  expect(
    describeFilter({ openNow: true, minRating: 3 }, { withHoursCount: 1, withRatingCount: 1 }),
  ).toBeNull();
});
