import type { GlucoseStatus, ReadingContext } from '@steadyfork/core'
import type { LucideIcon } from 'lucide-react-native'
import Apple from 'lucide-react-native/icons/apple'
import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import Check from 'lucide-react-native/icons/check'
import Droplet from 'lucide-react-native/icons/droplet'
import Moon from 'lucide-react-native/icons/moon'
import Sunrise from 'lucide-react-native/icons/sunrise'
import Utensils from 'lucide-react-native/icons/utensils'
import type { ColorName, Tone } from '../../theme'

export const CONTEXT_ICONS: Record<ReadingContext, LucideIcon> = {
  fasting: Sunrise,
  before_meal: Apple,
  after_meal: Utensils,
  bedtime: Moon,
  other: Droplet,
}

export const STATUS_STYLES: Record<
  GlucoseStatus,
  { icon: LucideIcon; tone: Tone; summaryColor: ColorName; chartColor: ColorName }
> = {
  low: { icon: ArrowDown, tone: 'danger', summaryColor: 'summaryLow', chartColor: 'danger' },
  in_range: { icon: Check, tone: 'primary', summaryColor: 'summaryInRange', chartColor: 'primary' },
  high: { icon: ArrowUp, tone: 'warning', summaryColor: 'summaryHigh', chartColor: 'chartHigh' },
}
