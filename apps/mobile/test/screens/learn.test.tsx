import type { Article } from '@steadyfork/core'
import { screen } from '@testing-library/react-native'
import { buildArticle } from '../../../../packages/core/test/articles/buildArticle'
import { saveSyncedItems } from '../../src/storage/catalogueRepository'
import { buildPage, type Routes } from '../fakes/server'
import { fillField, openTab, pressButton, pressControl } from '../support/actions'
import { renderApp } from '../support/renderApp'

const PLATE = buildArticle({ title: 'The plate method', summary: 'Start with the vegetables.' })
const SALT = buildArticle({ slug: 'salt', position: 2, title: 'Less salt', body: 'Use herbs.' })
const FEET = buildArticle({ slug: 'feet', section: 'diabetes', title: 'Your feet' })

function renderWithArticles(articles: Article[], routes?: Routes) {
  return renderApp({
    routes,
    seed: (database) => saveSyncedItems(database, 'article', articles, 0),
  })
}

async function openLearn(articles: Article[], routes?: Routes) {
  await renderWithArticles(articles, routes)
  await openTab('Learn')
}

async function openArticle(overrides: Partial<Article>) {
  await renderWithArticles([{ ...PLATE, ...overrides }])
  await pressButton(/Start with the vegetables/)
}

describe('the Learn tab', () => {
  it('lists only the selected section', async () => {
    await openLearn([PLATE, FEET])

    await pressControl('radio', 'Diabetes')

    expect(await screen.findByText('Your feet')).toBeOnTheScreen()
    expect(screen.queryByText('The plate method')).toBeNull()
  })

  it('searches both sections', async () => {
    await openLearn([PLATE, FEET])

    await fillField('Search articles', 'feet')

    expect(await screen.findByText('Your feet')).toBeOnTheScreen()
  })

  it('clears a search without matches', async () => {
    await openLearn([PLATE])
    await fillField('Search articles', 'zebra')

    await pressButton('Show all articles')

    expect(await screen.findByText('The plate method')).toBeOnTheScreen()
  })

  it('lists an article whose icon name is unknown', async () => {
    await openLearn([PLATE, { ...SALT, icon: 'constructor' }])

    expect(await screen.findByText('Less salt')).toBeOnTheScreen()
  })

  it('downloads the articles on retry after an offline first launch', async () => {
    const routes: Routes = {}
    await openLearn([], routes)
    await screen.findByText('Articles need a first connection.')
    routes['GET /articles'] = () => ({ status: 200, data: buildPage([PLATE]) })

    await pressButton('Try again')

    expect(await screen.findByText('The plate method')).toBeOnTheScreen()
  })

  it('shows an empty state when the server has no articles', async () => {
    await openLearn([], { 'GET /articles': () => ({ status: 200, data: buildPage([]) }) })

    expect(await screen.findByText('No articles yet')).toBeOnTheScreen()
  })
})

describe('an article', () => {
  it('opens from the advice card on Home', async () => {
    await openArticle({})

    expect(await screen.findByRole('heading', { name: 'The plate method' })).toBeOnTheScreen()
  })

  it('ends with the healthcare-professional notice', async () => {
    await openArticle({})

    expect(await screen.findByText(/to a healthcare professional/)).toBeOnTheScreen()
  })

  it('exposes Markdown headings to screen readers', async () => {
    await openArticle({ body: '## Picture three parts' })

    expect(await screen.findByRole('heading', { name: 'Picture three parts' })).toBeOnTheScreen()
  })

  it('numbers the items of an ordered list', async () => {
    await openArticle({ body: '1. Wash\n2. Dry' })

    expect(await screen.findByText('2.')).toBeOnTheScreen()
  })

  it('links to the next article of its section', async () => {
    await openLearn([PLATE, SALT])
    await pressButton(/Start here/)
    await screen.findByText('Read next')

    await pressButton(/Less salt/)

    expect(await screen.findByText('Use herbs.')).toBeOnTheScreen()
  })

  it('shows a message when a sync withdraws it while it is open', async () => {
    const routes: Routes = {}
    await renderWithArticles([PLATE], routes)
    await screen.findByText(PLATE.summary)
    const page = buildPage([], { withdrawnIds: [PLATE.id] })
    routes['GET /articles'] = () => ({ status: 200, data: page })

    await pressButton(/Start with the vegetables/)

    expect(await screen.findByText('This article is no longer available')).toBeOnTheScreen()
  })
})
