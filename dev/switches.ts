// The panel and the end-to-end tests set these in localStorage, and the stand-ins read them.
export const SWITCH_DEFAULTS = {
  apiUrl: 'http://127.0.0.1:4000',
  /** An ISO instant at which the clock stands still. Empty for the real time. */
  fixedTime: '',
  /** Overrides the browser's locale, as `fr-FR`. */
  localeTag: '',
  fontScale: '1',
  cameraPermission: 'undetermined',
  bluetooth: 'on',
  meter: 'nearby',
}

export type SwitchName = keyof typeof SWITCH_DEFAULTS

export function readSwitch(name: SwitchName): string {
  return localStorage.getItem(name) ?? SWITCH_DEFAULTS[name]
}

export function writeSwitch(name: SwitchName, value: string): void {
  localStorage.setItem(name, value)
}
