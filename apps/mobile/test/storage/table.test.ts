import fc from 'fast-check'
import { listShoppingItems, saveShoppingItems } from '../../src/storage/shoppingRepository'
import { createTestDatabase } from '../fakes/sqlite'
import { buildShoppingItem } from '../support/builders'

it('reads back any text exactly as it was written', async () => {
  const database = await createTestDatabase()
  const textArbitrary = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.constantFrom("'; DROP TABLE x; --", '007', 'null', '{"a":1}'),
  )

  await fc.assert(
    fc.asyncProperty(textArbitrary, fc.boolean(), async (name, checked) => {
      const item = buildShoppingItem({ id: 'item', name, checked })
      await saveShoppingItems(database, [item])
      expect(await listShoppingItems(database)).toEqual([item])
    }),
    { seed: 1 },
  )
})
