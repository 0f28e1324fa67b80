import type { App } from './App'

/** Leaves the matching requests unanswered, and disables the timeout that would end them. */
export async function stallRequests({ page }: App, urlPattern: string): Promise<void> {
  await page.evaluate(() => {
    Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set: () => undefined })
  })
  await page.route(urlPattern, () => undefined)
}
