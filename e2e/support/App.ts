import { randomUUID } from 'node:crypto'
import { expect, type Locator, type Page } from '@playwright/test'
import type { SwitchName } from '../../dev/switches'
import { API_URL, INBOX_URL } from './ports'

/** Wednesday. The browser's zone is Europe/London, which equals UTC in January. */
export const NOW = '2027-01-13T07:30:00.000Z'

type Role = Parameters<Page['getByRole']>[0]
type Name = string | RegExp

interface Mail {
  to: { address: string }[]
  subject: string
  text: string
}

interface OnboardingChoices {
  unit?: 'mg/dL' | 'mmol/L'
  intolerances?: string[]
}

/** Drives the preview as a user would. A string name must match exactly. */
export class App {
  readonly email = `${randomUUID().slice(0, 8)}@example.com`

  constructor(readonly page: Page) {}

  getByRole(role: Role, name: Name): Locator {
    return this.page.getByRole(role, { name, exact: true })
  }

  /** Ignores the screens that lie hidden beneath the current one. */
  getByText(text: Name): Locator {
    return this.page
      .getByText(text, { exact: true })
      .filter({ visible: true })
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
  }

  pressButton(name: Name): Promise<void> {
    return this.getByRole('button', name).click()
  }

  fillField(name: Name, text: string): Promise<void> {
    return this.getByRole('textbox', name).fill(text)
  }

  openTab(name: 'Home' | 'Recipes' | 'Plan' | 'Diary' | 'Learn'): Promise<void> {
    return this.getByRole('tab', name).click()
  }

  async pickOption(name: string, label: string): Promise<void> {
    await this.getByRole('combobox', name).selectOption({ label })
  }

  /** Opens the row labelled `rowLabel` and enters `2027-01-13` or `07:30`. */
  async pickDateOrTime(rowLabel: string, value: string): Promise<void> {
    await this.pressButton(new RegExp(`^${rowLabel}\\b`))
    await this.page.getByLabel(/^Choose (date|time)$/).fill(value)
    await this.pressButton('Done')
  }

  async setSwitch(name: SwitchName, value: string): Promise<void> {
    await this.page.evaluate((entry) => localStorage.setItem(entry.name, entry.value), {
      name,
      value,
    })
  }

  /** Makes the app re-read the clock, the locale and the permissions. It starts no sync. */
  async returnToForeground(): Promise<void> {
    await this.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')))
  }

  /** Passes through the background state, which also makes the app sync. */
  async suspendAndResume(): Promise<void> {
    await this.page.evaluate(() => {
      for (const value of ['hidden', 'visible']) {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true })
        document.dispatchEvent(new Event('visibilitychange'))
      }
    })
  }

  /** Cuts the API only, so that the page can still be reloaded, as an installed app can. */
  async goOffline(): Promise<void> {
    await this.page.route(`${API_URL}/**`, (route) => route.abort('internetdisconnected'))
  }

  async goOnline(): Promise<void> {
    await this.page.unroute(`${API_URL}/**`)
  }

  async listMails(address: string): Promise<Mail[]> {
    const mails: Mail[] = await (await fetch(`${INBOX_URL}/api/email`)).json()
    return mails.filter((mail) => mail.to[0]?.address === address)
  }

  getLastSharedItem() {
    return this.page.evaluate(() => window.preview.sharedItems.at(-1))
  }

  async requestCode(email = this.email): Promise<string> {
    await this.getByRole('checkbox', /not a medical device/).click()
    await this.pressButton('Sign in or sign up')
    await this.fillField('Email address', email)
    await this.pressButton('Send my code')
    await expect(this.getByRole('heading', 'Check your email')).toBeVisible()
    return (await this.listMails(email)).at(-1)?.subject.slice(0, 6) ?? ''
  }

  async signIn(email = this.email): Promise<void> {
    await this.fillField('Six-digit code', await this.requestCode(email))
  }

  async completeOnboarding({
    unit = 'mg/dL',
    intolerances = [],
  }: OnboardingChoices = {}): Promise<void> {
    await this.pickOption('Glucose unit', unit)
    await this.pressButton('Continue')
    for (const name of intolerances) await this.getByRole('checkbox', name).click()
    await this.pressButton('Continue')
    await this.pressButton('Start using Steadyfork')
    await expect(this.getByRole('tab', 'Home')).toBeVisible()
  }

  /** Signs a new user up, and ends on Home with the recipes stored. */
  async startAsNewUser(choices?: OnboardingChoices): Promise<void> {
    const lastRecipePage = this.page.waitForResponse(
      async (response) =>
        response.url().includes('/recipes') &&
        response.status() === 200 &&
        !(await response.json()).hasMore,
      { timeout: 90_000 },
    )
    await this.signIn()
    await lastRecipePage
    await this.completeOnboarding(choices)
  }

  async loadSampleData(): Promise<void> {
    await this.page.evaluate(() => window.preview.loadSampleData())
    await this.page.reload()
  }
}
