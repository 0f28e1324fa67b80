import { choosePaper } from '../../src'

it.each([
  ['US', 'letter'],
  ['CA', 'letter'],
  ['FR', 'a4'],
  [null, 'a4'],
])('chooses for region %s the paper %s', (regionCode, expected) => {
  expect(choosePaper(regionCode)).toBe(expected)
})
