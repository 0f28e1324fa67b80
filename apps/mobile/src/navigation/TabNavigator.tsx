import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { DiaryScreen } from '../screens/diary/DiaryScreen'
import { HomeScreen } from '../screens/home/HomeScreen'
import { LearnScreen } from '../screens/learn/LearnScreen'
import { PlanScreen } from '../screens/plan/PlanScreen'
import { RecipesScreen } from '../screens/recipes/RecipesScreen'
import type { TabRoutes } from './routes'
import { TabBar } from './TabBar'

const Tab = createBottomTabNavigator<TabRoutes>()

export function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Recipes" component={RecipesScreen} />
      <Tab.Screen name="Plan" component={PlanScreen} />
      <Tab.Screen name="Diary" component={DiaryScreen} />
      <Tab.Screen name="Learn" component={LearnScreen} />
    </Tab.Navigator>
  )
}
