import { useNavigation } from '@react-navigation/native'
import type { NativeStackNavigationProp } from '@react-navigation/native-stack'
import type { StackRoutes } from './routes'

/** For components that are not a stack screen, and so have no `navigation` prop. */
export function useStackNavigation() {
  return useNavigation<NativeStackNavigationProp<StackRoutes>>()
}
