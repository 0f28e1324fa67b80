import { screen } from '@testing-library/react-native'
import { findProfile } from '../../src/storage/profileRepository'
import { createFakeAdapters } from '../fakes/adapters'
import { fillField, pickOption, pressButton, pressControl } from '../support/actions'
import { buildRecipe, NOW } from '../support/builders'
import { EMAIL, renderApp, renderSignedOutApp } from '../support/renderApp'

const CODE_SENT = { 'POST /auth/request': () => ({ status: 204 }) }

async function submitEmail(email = EMAIL) {
  await pressControl('checkbox', /not a medical device/)
  await pressButton('Sign in or sign up')
  await fillField('Email address', email)
  await pressButton('Send my code')
}

async function finishOnboarding() {
  await pressButton('Start using Steadyfork')
  await screen.findByRole('tab', { name: 'Home' })
}

describe('sign-in', () => {
  it('requires the notice to be acknowledged', async () => {
    renderSignedOutApp()

    await pressButton('Sign in or sign up')

    expect(await screen.findByText('Please tick the box to continue')).toBeOnTheScreen()
  })

  it('refuses a malformed address', async () => {
    renderSignedOutApp()

    await submitEmail('user@')

    expect(await screen.findByText(/^Enter an email address/)).toBeOnTheScreen()
  })

  it('keeps the address when there is no connection', async () => {
    renderSignedOutApp()

    await submitEmail()

    expect(await screen.findByText(/^Needs connection/)).toBeOnTheScreen()
    expect(screen.getByDisplayValue(EMAIL)).toBeOnTheScreen()
  })

  it.each([
    ['code_wrong', /isn’t right/],
    ['code_expired', /has expired/],
    ['code_locked', /Too many tries/],
  ])('explains %s', async (code, message) => {
    renderSignedOutApp({
      routes: { ...CODE_SENT, 'POST /auth/verify': () => ({ status: 400, data: { code } }) },
    })
    await submitEmail()

    await fillField('Six-digit code', '000000')

    expect(await screen.findByText(message)).toBeOnTheScreen()
  })

  it('signs in with a pasted code that holds a space', async () => {
    const verifyCode = jest
      .fn()
      .mockReturnValue({ status: 200, data: { token: 'token', userId: 'user', isNew: true } })
    renderSignedOutApp({ routes: { ...CODE_SENT, 'POST /auth/verify': verifyCode } })
    await submitEmail(' User@Example.com ')

    await fillField('Six-digit code', '123 456')

    await screen.findByText('Let’s start with you')
    expect(JSON.parse(verifyCode.mock.calls[0][0].data)).toEqual({ email: EMAIL, code: '123456' })
  })

  it('returns to Welcome on a 401', async () => {
    await renderApp({
      profile: null,
      routes: { 'GET /recipes': () => ({ status: 401, data: { code: 'unauthorized' } }) },
    })

    expect(await screen.findByRole('button', { name: 'Sign in or sign up' })).toBeOnTheScreen()
    expect(screen.getByText(/^You have been signed out/)).toBeOnTheScreen()
  })
})

describe('onboarding', () => {
  it('saves the three steps as the profile', async () => {
    const { database } = await renderApp({ profile: null })

    await fillField('Upper target', '7,8')
    await pressButton('Continue')
    await pressControl('checkbox', 'Lactose')
    await fillField('Add an ingredient', 'olives')
    await pressButton('Continue')
    await pressControl('radio', '4')
    await finishOnboarding()

    expect(await findProfile(database)).toMatchObject({
      glucoseUnit: 'mmol',
      targetHigh: 140,
      intolerances: ['lactose'],
      dislikes: ['olives'],
      mealsPerDay: 4,
      disclaimerAcceptedAt: NOW,
    })
  })

  it('converts the targets when the unit changes', async () => {
    await renderApp({ profile: null })

    await pickOption('Glucose unit', 0)

    expect(await screen.findByDisplayValue('180')).toBeOnTheScreen()
  })

  it('refuses an upper target below the lower one', async () => {
    await renderApp({ profile: null })

    await fillField('Upper target', '3')

    expect(
      await screen.findByText('The upper target must be above the lower one'),
    ).toBeOnTheScreen()
    expect(
      await screen.findByRole('button', { name: 'Continue', disabled: true }),
    ).toBeOnTheScreen()
  })

  it('shows how many recipes a suggested dislike hides', async () => {
    await renderApp({ profile: null, recipes: [buildRecipe()] })
    await pressButton('Continue')

    await fillField('Add an ingredient', 'lent')

    expect(await screen.findByRole('button', { name: 'red lentils' })).toHaveTextContent(
      /hides 1 recipe/,
    )
  })
})

describe('start-up faults', () => {
  it('offer a retry when the database cannot open', async () => {
    const openDatabase = jest
      .fn(createFakeAdapters().openDatabase)
      .mockRejectedValueOnce(new Error('locked'))
    renderSignedOutApp({ adapters: { openDatabase } })
    await screen.findByText('We couldn’t open your data')

    await pressButton('Try again')

    expect(await screen.findByRole('button', { name: 'Sign in or sign up' })).toBeOnTheScreen()
  })

  it('offer a recovery screen after a rendering error', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation()
    const getCurrentTime = jest.fn(() => new Date(NaN))
    renderSignedOutApp({ adapters: { getCurrentTime } })
    await screen.findByText('Something went wrong')
    getCurrentTime.mockReturnValue(new Date(NOW))

    await pressButton('Try again')

    expect(await screen.findByRole('button', { name: 'Sign in or sign up' })).toBeOnTheScreen()
    consoleError.mockRestore()
  })
})
