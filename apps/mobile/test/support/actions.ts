import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native'
import { Platform } from 'react-native'
import type { Database } from '../../src/storage/database'

type Name = string | RegExp

export async function pressControl(
  role: 'button' | 'tab' | 'checkbox' | 'radio' | 'switch',
  name: Name,
): Promise<void> {
  // Finding and pressing in one step leaves no time for a render to replace the control.
  await waitFor(() => {
    fireEvent.press(screen.getByRole(role, { name, disabled: false }))
  })
}

export const pressButton = (name: Name) => pressControl('button', name)
export const openTab = (name: string) => pressControl('tab', name)

export async function longPressButton(name: Name): Promise<void> {
  await userEvent.longPress(await screen.findByRole('button', { name }))
}

export async function fillField(label: Name, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text)
}

/** Chooses the option at `index` in the platform's picker. */
export async function pickOption(label: string, index: number): Promise<void> {
  if (Platform.OS === 'ios') await pressButton(new RegExp(`^${label}`))
  const picker = await waitFor(() => screen.UNSAFE_getByProps({ prompt: label }))
  fireEvent(picker, 'valueChange', undefined, index)
  if (Platform.OS === 'ios') await pressButton('Done')
}

/** Opens the row labelled `rowLabel` and confirms a local date and time, as `2027-01-14T12:00`. */
export async function pickDateOrTime(rowLabel: string, localDateTime: string): Promise<void> {
  await pressButton(new RegExp(`^${rowLabel}`))
  fireEvent(await screen.findByTestId('date-time-dialog'), 'confirm', new Date(localDateTime))
}

export async function waitUntilGone(text: Name): Promise<void> {
  await waitFor(() => expect(screen.queryByText(text)).toBeNull())
}

/** Makes every later write fail, as a full disk would. */
export async function failWrites(database: Database): Promise<void> {
  await database.execute('PRAGMA query_only = ON')
}
