import { useMemo } from 'react'
import { Screen } from '../components/Screen'
import { useCatalogueSync } from '../hooks/catalogue/useCatalogueSync'
import { useAccountDatabase } from '../hooks/device/useDevice'
import { useStoredProfile } from '../hooks/profile/useProfileQueries'
import { AccountContext, ProfileContext, useDeviceSettings } from '../providers/contexts'
import { QueryProvider } from '../providers/QueryProvider'
import { StorageFailureScreen } from '../screens/system/StorageFailureScreen'
import type { Account } from '../storage/deviceSettingsRepository'
import { MainNavigator } from './MainNavigator'
import { OnboardingNavigator } from './OnboardingNavigator'
import { SignInNavigator } from './SignInNavigator'

function ProfileGate() {
  const profile = useStoredProfile()
  useCatalogueSync('recipe')
  useCatalogueSync('article')

  if (profile.isError) return <StorageFailureScreen onRetry={profile.refetch} />
  if (profile.isPending) return <Screen />
  if (!profile.data) return <OnboardingNavigator />
  return (
    <ProfileContext value={profile.data}>
      <MainNavigator />
    </ProfileContext>
  )
}

function AccountGate({ account }: { account: Account }) {
  const { data: database, isError, refetch } = useAccountDatabase(account.email)
  const accountValue = useMemo(() => database && { account, database }, [account, database])

  if (isError) return <StorageFailureScreen onRetry={refetch} />
  if (!accountValue) return <Screen />
  // The account's queries have their own cache, which ends with the session.
  return (
    <AccountContext value={accountValue}>
      <QueryProvider>
        <ProfileGate />
      </QueryProvider>
    </AccountContext>
  )
}

/** Chooses between sign-in, onboarding and the main app. */
export function SessionNavigator() {
  const { account } = useDeviceSettings().settings
  return account ? <AccountGate key={account.email} account={account} /> : <SignInNavigator />
}
