import { expect, test } from '../support/test'

test.beforeEach(({ app }) => app.startAsNewUser())

test('an article is readable offline after a restart', async ({ app }) => {
  await expect(app.getByRole('button', /min\sread$/)).toBeVisible()
  await app.goOffline()
  await app.page.reload()

  await app.openTab('Learn')
  await app.pressButton(/^Start here/)

  await expect(app.getByRole('heading', 'Picture three parts')).toBeVisible()
  await expect(app.getByText(/take medical questions to a healthcare professional/)).toBeVisible()
})

test('the advice card changes on the next day', async ({ app }) => {
  const adviceCard = app.getByRole('button', /min\sread$/)
  const previousAdvice = await adviceCard.innerText()

  await app.setSwitch('fixedTime', '2027-01-14T07:30:00.000Z')
  await app.returnToForeground()

  await expect(adviceCard).not.toHaveText(previousAdvice, { useInnerText: true })
})
