import { z } from 'zod'

export const syncQueryShape = {
  importId: z.uuid().optional().describe('The importId of the page that supplied `since`.'),
}

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.strictObject({
    items: z.array(itemSchema),
    withdrawnIds: z.array(z.string()),
    nextCursor: z.string().describe('The `since` of the next request.'),
    hasMore: z.boolean(),
    remainingCount: z.int().describe('The number of changes after this page.'),
    importId: z.uuid().nullable(),
    isReset: z
      .boolean()
      .describe('The importId was unknown, so this page starts from the beginning.'),
  })
}
