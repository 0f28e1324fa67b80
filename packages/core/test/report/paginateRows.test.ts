import fc from 'fast-check'
import { paginateRows } from '../../src/report/paginateRows'

const CAPACITIES = { firstPagePx: 40, otherPagesPx: 100 }
const ROWS = fc.array(fc.record({ heightPx: fc.integer({ min: 1, max: 100 }) }))
const OPTIONS = { seed: 1 }

function countRowsPerPage(heightsPx: number[]): number[] {
  const rows = heightsPx.map((heightPx) => ({ heightPx }))
  return paginateRows(rows, CAPACITIES).map((page) => page.length)
}

describe('paginateRows', () => {
  it('adds no page after an exactly full one', () => {
    expect(countRowsPerPage([20, 20])).toEqual([2])
  })

  it('starts a page with the first row that does not fit', () => {
    expect(countRowsPerPage([20, 21, 79])).toEqual([1, 2])
  })

  it('moves a row that is too high for the first page to the second', () => {
    expect(countRowsPerPage([41])).toEqual([0, 1])
  })

  it('keeps every row, in order', () => {
    fc.assert(
      fc.property(ROWS, (rows) => {
        expect(paginateRows(rows, CAPACITIES).flat()).toEqual(rows)
      }),
      OPTIONS,
    )
  })

  it('leaves no later page empty or overfull', () => {
    fc.assert(
      fc.property(ROWS, (rows) =>
        paginateRows(rows, CAPACITIES)
          .slice(1)
          .map((page) => page.reduce((sum, row) => sum + row.heightPx, 0))
          .every((heightPx) => heightPx > 0 && heightPx <= CAPACITIES.otherPagesPx),
      ),
      OPTIONS,
    )
  })
})
