import { splitMatches } from './highlight';

test.each([
  ['Central Railway Station', 'station central', '[Central] Railway [Station]'],
  ['Lönnrotinkatu', 'LONNR', '[Lönnr]otinkatu'],
  ['Тверская улица', 'твер', '[Твер]ская улица'],
  ['Kamppi', 'amp (*', 'Kamppi'],
])('%s with the query "%s" reads %s', (text, query, expected) => {
  const parts = splitMatches(text, query).map((part) =>
    part.isMatch ? `[${part.text}]` : part.text,
  );

  expect(parts.join('')).toBe(expected);
});
