interface PageCapacities {
  firstPagePx: number
  otherPagesPx: number
}

/**
 * Distributes whole rows over pages, in order. Only the first page can be left without rows, when
 * the first row does not fit below the summary.
 */
export function paginateRows<Row extends { heightPx: number }>(
  rows: Row[],
  { firstPagePx, otherPagesPx }: PageCapacities,
): Row[][] {
  let page: Row[] = []
  let remainingPx = firstPagePx
  const pages = [page]
  for (const row of rows) {
    if (row.heightPx > remainingPx) {
      page = []
      remainingPx = otherPagesPx
      pages.push(page)
    }
    page.push(row)
    remainingPx -= row.heightPx
  }
  return pages
}
