import { readSwitch } from '../switches'

export function getCurrentTime(): Date {
  return new Date(readSwitch('fixedTime') || Date.now())
}
