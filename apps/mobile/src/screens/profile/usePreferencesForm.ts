import { zodResolver } from '@hookform/resolvers/zod'
import { preferencesSchema, type Preferences } from '@steadyfork/core'
import { useController, useForm, type Path } from 'react-hook-form'

/** The form behind onboarding and the profile settings. The fields read it from a FormProvider. */
export function usePreferencesForm(preferences: Preferences) {
  return useForm<Preferences>({
    resolver: zodResolver(preferencesSchema),
    defaultValues: preferences,
    mode: 'onChange',
  })
}

export function usePreferenceField<Name extends Path<Preferences>>(name: Name) {
  const { value, onChange } = useController<Preferences, Name>({ name }).field
  return [value, onChange as (newValue: typeof value) => void] as const
}
