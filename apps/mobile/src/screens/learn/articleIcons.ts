import type { LucideIcon } from 'lucide-react-native'
import Activity from 'lucide-react-native/icons/activity'
import Apple from 'lucide-react-native/icons/apple'
import Bean from 'lucide-react-native/icons/bean'
import BookOpen from 'lucide-react-native/icons/book-open'
import Candy from 'lucide-react-native/icons/candy'
import ChartLine from 'lucide-react-native/icons/chart-line'
import Droplet from 'lucide-react-native/icons/droplet'
import Droplets from 'lucide-react-native/icons/droplets'
import Eye from 'lucide-react-native/icons/eye'
import Footprints from 'lucide-react-native/icons/footprints'
import Gauge from 'lucide-react-native/icons/gauge'
import Heart from 'lucide-react-native/icons/heart'
import Leaf from 'lucide-react-native/icons/leaf'
import Pill from 'lucide-react-native/icons/pill'
import ScanBarcode from 'lucide-react-native/icons/scan-barcode'
import Smile from 'lucide-react-native/icons/smile'
import TestTube from 'lucide-react-native/icons/test-tube'
import Thermometer from 'lucide-react-native/icons/thermometer'
import TrendingDown from 'lucide-react-native/icons/trending-down'
import TrendingUp from 'lucide-react-native/icons/trending-up'
import Users from 'lucide-react-native/icons/users'
import Utensils from 'lucide-react-native/icons/utensils'
import Weight from 'lucide-react-native/icons/weight'
import Wheat from 'lucide-react-native/icons/wheat'
import Wine from 'lucide-react-native/icons/wine'
import type { Tone } from '../../theme'

interface ArticleIcon {
  icon: LucideIcon
  tone: Tone
}

const FALLBACK_ICON: ArticleIcon = { icon: BookOpen, tone: 'primary' }

const ICONS_BY_NAME = new Map<string, ArticleIcon>([
  ['activity', { icon: Activity, tone: 'primary' }],
  ['arrow_down', { icon: TrendingDown, tone: 'danger' }],
  ['arrow_up', { icon: TrendingUp, tone: 'warning' }],
  ['bean', { icon: Bean, tone: 'primary' }],
  ['chart', { icon: ChartLine, tone: 'info' }],
  ['drink', { icon: Wine, tone: 'danger' }],
  ['drop', { icon: Droplet, tone: 'danger' }],
  ['eye', { icon: Eye, tone: 'info' }],
  ['foot', { icon: Footprints, tone: 'warning' }],
  ['fruit', { icon: Apple, tone: 'danger' }],
  ['grain', { icon: Wheat, tone: 'warning' }],
  ['heart', { icon: Heart, tone: 'danger' }],
  ['label', { icon: ScanBarcode, tone: 'info' }],
  ['meter', { icon: Gauge, tone: 'primary' }],
  ['oil', { icon: Droplets, tone: 'warning' }],
  ['people', { icon: Users, tone: 'primary' }],
  ['pill', { icon: Pill, tone: 'info' }],
  ['plate', { icon: Utensils, tone: 'primary' }],
  ['salt', { icon: Leaf, tone: 'primary' }],
  ['scale', { icon: Weight, tone: 'info' }],
  ['smile', { icon: Smile, tone: 'primary' }],
  ['sugar', { icon: Candy, tone: 'warning' }],
  ['test_tube', { icon: TestTube, tone: 'info' }],
  ['thermometer', { icon: Thermometer, tone: 'warning' }],
])

/** The server can publish an icon name that this version of the app does not have. */
export function getArticleIcon(name: string): ArticleIcon {
  return ICONS_BY_NAME.get(name) ?? FALLBACK_ICON
}
