import { selectRestorableShoppingItems, shiftRange, type ShoppingItem } from '../../src'
import { buildShoppingItem, CURRENT_WEEK } from '../support/builders'

const FLOUR = { ...CURRENT_WEEK, mergeKey: 'flour\tg' }
const EARLIER_FLOUR = { ...FLOUR, ...shiftRange(CURRENT_WEEK, -7) }

const buildPlanItem = (overrides: Partial<ShoppingItem> = {}) =>
  buildShoppingItem({ source: 'plan', origin: FLOUR, ...overrides })

describe('selectRestorableShoppingItems', () => {
  it('drops a plan item that was rebuilt with a new id', () => {
    expect(selectRestorableShoppingItems([buildPlanItem()], [buildPlanItem()])).toEqual([])
  })

  it('drops a plan item that was checked for the same range', () => {
    const storedItems = [buildPlanItem({ checked: true })]

    expect(selectRestorableShoppingItems([buildPlanItem()], storedItems)).toEqual([])
  })

  it('drops an unchecked plan item that a build for another range replaced', () => {
    const backupItems = [buildPlanItem({ origin: EARLIER_FLOUR })]

    expect(selectRestorableShoppingItems(backupItems, [buildPlanItem()])).toEqual([])
  })

  it('keeps a plan item whose ingredient was checked for another range', () => {
    const storedItems = [buildPlanItem({ origin: EARLIER_FLOUR, checked: true })]

    expect(selectRestorableShoppingItems([buildPlanItem()], storedItems)).toHaveLength(1)
  })

  it('keeps the same ingredient in another unit', () => {
    const backupItems = [buildPlanItem({ origin: { ...FLOUR, mergeKey: 'flour\ttbsp' } })]

    expect(selectRestorableShoppingItems(backupItems, [buildPlanItem()])).toHaveLength(1)
  })

  it('keeps a checked item and its remainder from the same backup', () => {
    const backupItems = [buildPlanItem({ checked: true }), buildPlanItem()]

    expect(selectRestorableShoppingItems(backupItems, [])).toHaveLength(2)
  })

  it('never merges manual items', () => {
    expect(
      selectRestorableShoppingItems([buildShoppingItem()], [buildShoppingItem()]),
    ).toHaveLength(1)
  })
})
