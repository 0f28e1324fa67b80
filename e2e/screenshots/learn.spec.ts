import { captureScreen } from '../support/captureScreen'
import { API_URL } from '../support/ports'
import { expect, test } from '../support/test'

test('Learn and an article', async ({ app }) => {
  await app.startAsNewUser()
  await app.getByRole('button', /min read$/).scrollIntoViewIfNeeded()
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

  await app.getByRole('button', /min read$/).scrollIntoViewIfNeeded()
  await captureScreen(app, 'article-end')
})

test('Learn before the first download', async ({ app }) => {
  await app.page.route(`${API_URL}/articles*`, (route) => route.abort('internetdisconnected'))
  await app.startAsNewUser()
  await app.openTab('Learn')
  await expect(app.getByText('Articles need a first connection.')).toBeVisible()
  await captureScreen(app, 'learn-offline')
})
