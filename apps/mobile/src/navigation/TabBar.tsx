import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import BookOpen from 'lucide-react-native/icons/book-open'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import ChefHat from 'lucide-react-native/icons/chef-hat'
import Droplet from 'lucide-react-native/icons/droplet'
import House from 'lucide-react-native/icons/house'
import { useTranslation } from 'react-i18next'
import { Platform, StyleSheet, View, type ViewProps } from 'react-native'
import { Icon } from '../components/Icon'
import { Text } from '../components/Text'
import { Touchable } from '../components/Touchable'
import { useTheme } from '../providers/ThemeProvider'
import { RADIUS, SHADOWS, SIZES, SPACING } from '../theme'
import type { TabRoutes } from './routes'

const TAB_ICONS = {
  Home: House,
  Recipes: ChefHat,
  Plan: CalendarDays,
  Diary: Droplet,
  Learn: BookOpen,
}

// iOS maps neither `tablist` nor `tab` to a trait, so VoiceOver needs the tab bar trait.
const BAR_ROLE: ViewProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' }

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation()
  const { colors } = useTheme()

  return (
    <View
      {...BAR_ROLE}
      style={[
        styles.bar,
        { backgroundColor: colors.surface, paddingBottom: Math.max(insets.bottom, SPACING.sm) },
      ]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes
        const isSelected = index === state.index
        const color = isSelected ? 'primary' : 'textSecondary'

        function selectTab() {
          // Lists listen for this event to scroll to their top.
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true })
          navigation.navigate(name)
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={selectTab}
            style={styles.tab}
          >
            <View
              style={[
                styles.capsule,
                { backgroundColor: isSelected ? colors.primaryContainer : colors.surface },
              ]}
            >
              <Icon icon={TAB_ICONS[name]} color={color} />
            </View>
            <Text variant="micro" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {t(`common.tabs.${name}`)}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    marginTop: -SIZES.tabBarOverlap,
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    borderTopLeftRadius: SIZES.tabBarOverlap,
    borderTopRightRadius: SIZES.tabBarOverlap,
    boxShadow: SHADOWS.bar,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2 },
  capsule: {
    width: 56,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
})
