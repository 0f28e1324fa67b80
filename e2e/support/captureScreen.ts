import AxeBuilder from '@axe-core/playwright'
import { expect } from '@playwright/test'
import type { App } from './App'

const SETTLE_MS = 500

const DEFAULT_VARIANT = {
  name: 'light',
  width: 390,
  height: 844,
  colorScheme: 'light',
  localeTag: '',
  fontScale: 1,
} as const

const VARIANTS = [
  DEFAULT_VARIANT,
  { ...DEFAULT_VARIANT, name: 'dark', width: 430, height: 932, colorScheme: 'dark' },
  { ...DEFAULT_VARIANT, name: 'french', width: 320, height: 640, localeTag: 'fr-FR' },
  { ...DEFAULT_VARIANT, name: 'large-text', width: 360, height: 800, fontScale: 2 },
] as const

/** Runs in the page. Imitates the system font scale, with the app's caps for each type size. */
function scaleFonts(fontScale: number) {
  for (const element of document.querySelectorAll<HTMLElement>('[data-original-font]')) {
    const [fontSize = '', lineHeight = ''] = element.dataset.originalFont?.split('|') ?? []
    Object.assign(element.style, { fontSize, lineHeight })
    delete element.dataset.originalFont
  }
  if (fontScale === 1) return

  const measurements = [
    ...document.querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] span, input, textarea'),
  ].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element)
    return { element, size: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) }
  })
  for (const { element, size, lineHeight } of measurements) {
    const isHeaderTitle =
      size === 18 && element.style.textAlign === 'center' && element.role === 'heading'
    const caps = [
      size > 33 && 1.3,
      (size >= 28 || isHeaderTitle) && 1.4,
      size >= 20 && 1.5,
      element.role === 'searchbox' && 1.5,
      element.closest('[data-testid="floating-button"]') && 1.4,
      size === 12 && 1.6,
      element.closest('[role="tab"]') && 1.2,
    ]
    const scale = Math.min(fontScale, ...caps.filter((cap) => typeof cap === 'number'))
    element.dataset.originalFont = `${element.style.fontSize}|${element.style.lineHeight}`
    element.style.fontSize = `${size * scale}px`
    if (lineHeight) element.style.lineHeight = `${lineHeight * scale}px`
  }
}

async function applyVariant(
  app: App,
  { width, height, colorScheme, localeTag, fontScale }: (typeof VARIANTS)[number],
) {
  const { page } = app
  await app.setSwitch('fontScale', String(fontScale))
  await app.setSwitch('localeTag', localeTag)
  await app.returnToForeground()
  await page.emulateMedia({ colorScheme })
  await page.setViewportSize({ width, height })
  await page.waitForTimeout(SETTLE_MS)
  await page.evaluate(scaleFonts, fontScale)
  await page.waitForTimeout(fontScale === 1 ? 0 : SETTLE_MS)
}

/** Returns the serious and critical findings of an accessibility scan of the current screen. */
export async function findAccessibilityProblems({ page }: App): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .exclude('iframe')
    // These concern keyboard focus in a browser, which the phone app does not have.
    .disableRules(['aria-hidden-focus', 'scrollable-region-focusable'])
    .analyze()
  return (
    violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`))
      // PickerRow's picker is invisible by design: the row beneath it shows the text.
      .filter((problem) => !problem.startsWith('color-contrast: <select'))
  )
}

/** Saves the current screen in every variant as screenshots/<variant>/<name>.png, and scans it. */
export async function captureScreen(app: App, name: string): Promise<void> {
  await app.page.mouse.move(0, 0)
  for (const variant of VARIANTS) {
    await applyVariant(app, variant)
    await app.page.screenshot({ path: `screenshots/${variant.name}/${name}.png` })
    if (variant.name === 'light' || variant.name === 'dark') {
      expect.soft(await findAccessibilityProblems(app), `${name} (${variant.name})`).toEqual([])
    }
  }
  await applyVariant(app, DEFAULT_VARIANT)
}
