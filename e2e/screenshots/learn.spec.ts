import type { Article, CataloguePage } from '@steadyfork/api-client'
import { NOW } from '../support/App'
import { captureScreen } from '../support/captureScreen'
import { API_URL } from '../support/ports'
import { stallRequests } from '../support/stallRequests'
import { expect, test } from '../support/test'

const ARTICLES_URL = `${API_URL}/articles*`

/** As a reset, this page also withdraws every stored article. */
const EMPTY_PAGE: CataloguePage<Article> = {
  items: [],
  withdrawnIds: [],
  nextCursor: NOW,
  hasMore: false,
  remainingCount: 0,
  importId: null,
  isReset: true,
}

test('Learn and an article', async ({ app }) => {
  await app.startAsNewUser()
  await app.getByRole('button', /min\sread$/).scrollIntoViewIfNeeded()
  await captureScreen(app, 'home-advice')

  await app.openTab('Learn')
  await captureScreen(app, 'learn')

  await app.getByRole('radio', 'Diabetes').click()
  await captureScreen(app, 'learn-diabetes')

  await app.getByRole('searchbox', 'Search articles').fill('glucose')
  await captureScreen(app, 'learn-search')

  await app.getByRole('searchbox', 'Search articles').fill('zebra')
  await captureScreen(app, 'learn-no-matches')

  await app.pressButton('Show all articles')
  await app.getByRole('radio', 'Diet').click()
  await app.pressButton(/^Start here/)
  await captureScreen(app, 'article')

  await app.getByRole('button', /min\sread$/).scrollIntoViewIfNeeded()
  await captureScreen(app, 'article-end')

  await app.page.route(ARTICLES_URL, (route) => route.fulfill({ json: EMPTY_PAGE }))
  await app.suspendAndResume()
  await expect(app.getByText('This article is no longer available')).toBeVisible()
  await captureScreen(app, 'article-withdrawn')

  await app.pressButton('Show all articles')
  await expect(app.getByText('No articles yet')).toBeVisible()
  await captureScreen(app, 'learn-empty')
})

test('Learn before the first download', async ({ app }) => {
  await app.page.route(ARTICLES_URL, (route) => route.abort('internetdisconnected'))
  await app.startAsNewUser()
  await app.openTab('Learn')
  await expect(app.getByText('Articles need a first connection.')).toBeVisible()
  await captureScreen(app, 'learn-offline')

  await stallRequests(app, ARTICLES_URL)
  await app.pressButton('Try again')
  await expect(app.getByRole('progressbar', /Loading/)).toBeVisible()
  await captureScreen(app, 'learn-loading')
})
