import { CodeScreen } from '../screens/account/CodeScreen'
import { EmailScreen } from '../screens/account/EmailScreen'
import { WelcomeScreen } from '../screens/account/WelcomeScreen'
import { Stack } from './stack'
import { StackContainer } from './StackContainer'

export function SignInNavigator() {
  return (
    <StackContainer>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="Email" component={EmailScreen} />
      <Stack.Screen name="Code" component={CodeScreen} />
    </StackContainer>
  )
}
