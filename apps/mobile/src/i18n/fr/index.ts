import { account } from './account'
import { backup } from './backup'
import { common } from './common'
import { cooking } from './cooking'
import { diary } from './diary'
import { errors } from './errors'
import { home } from './home'
import { learn } from './learn'
import { meter } from './meter'
import { plan } from './plan'
import { profile } from './profile'
import { recipes } from './recipes'
import { report } from './report'
import { scanner } from './scanner'
import { settings } from './settings'
import { shopping } from './shopping'
import type { en } from '../en'

/** The type makes a missing or surplus key a compile error. */
export const fr: typeof en = {
  account,
  backup,
  common,
  cooking,
  diary,
  errors,
  home,
  learn,
  meter,
  plan,
  profile,
  recipes,
  report,
  scanner,
  settings,
  shopping,
}
