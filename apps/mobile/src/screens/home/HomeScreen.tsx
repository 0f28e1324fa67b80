import Settings from 'lucide-react-native/icons/settings'
import { useTranslation } from 'react-i18next'
import { TabHeader } from '../../components/Headers'
import { IconButton } from '../../components/IconButton'
import { Screen } from '../../components/Screen'
import { useIsCrampedLayout } from '../../components/useIsCrampedLayout'
import { capitalize } from '../../i18n/recipeText'
import { useStackNavigation } from '../../navigation/useStackNavigation'
import { useProfile } from '../../providers/contexts'
import { useLocale } from '../../providers/LocaleProvider'
import { useClockValue, useToday } from '../../providers/TodayProvider'
import { AdviceCard } from './AdviceCard'
import { LastReadingCard } from './LastReadingCard'
import { ScanShortcuts } from './ScanShortcuts'
import { TodaysMeals } from './TodaysMeals'

function getPartOfDay(now: Date) {
  const hour = now.getHours()
  if (hour >= 4 && hour < 12) return 'morning'
  return hour >= 12 && hour < 18 ? 'afternoon' : 'evening'
}

export function HomeScreen() {
  const { t } = useTranslation()
  const navigation = useStackNavigation()
  const { formatDate } = useLocale()
  const { firstName } = useProfile()
  const today = useToday()
  const dateStyle = useIsCrampedLayout() ? 'shortWithWeekday' : 'longWithWeekday'
  const greeting = t(`home.greetings.${useClockValue(getPartOfDay)}`)

  const header = (
    <TabHeader
      eyebrow={capitalize(formatDate(today, dateStyle))}
      title={firstName ? t('home.namedGreeting', { greeting, name: firstName }) : greeting}
    >
      <IconButton
        icon={Settings}
        label={t('common.openSettings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </TabHeader>
  )

  return (
    <Screen header={header}>
      <LastReadingCard />
      <ScanShortcuts />
      <TodaysMeals />
      <AdviceCard />
    </Screen>
  )
}
