import type { NavigatorScreenParams } from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'
import type { DateRange, PlanEntry, PlanPosition, Reading } from '@steadyfork/core'

export type TabRoutes = Record<'Home' | 'Recipes' | 'Plan' | 'Diary' | 'Learn', undefined>

/** The routes of the sign-in, onboarding and main stacks. One stack is mounted at a time. */
export type StackRoutes = {
  Welcome: undefined
  Email: undefined
  Code: { email: string }

  RestoreOffer: undefined
  AboutYouStep: undefined
  FoodStep: undefined
  HouseholdStep: undefined

  Tabs: NavigatorScreenParams<TabRoutes>
  Favourites: undefined
  RecipeDetail: { recipeId: string; servings?: number }
  Cooking: { recipeId: string; servings: number }
  AddToPlan: { recipeId: string; servings: number }
  MealPicker: { position: PlanPosition; currentEntry?: PlanEntry }
  BuildList: { range: DateRange }
  ShoppingList: undefined

  /** Without `readingId`, the form adds a reading of `type`. */
  ReadingForm: { readingId?: string; type?: Reading['type'] }
  Hba1cHistory: undefined
  ReportExport: undefined
  ReportPreview: { range: DateRange; includesNotes: boolean; name: string }
  /** With `meterId`, the screen syncs that paired meter at once. */
  Meter: { meterId?: string }

  Scanner: undefined
  BarcodeEntry: undefined
  /** `isFromHistory` shows the saved result without a new lookup. */
  ProductResult: { barcode: string; isFromHistory?: boolean }
  ProductForm: { barcode: string }
  ScanHistory: undefined
  ProductComparison: { barcodes: [string, string] }

  Article: { slug: string }

  Settings: undefined
  ProfileSettings: undefined
  GlucoseSettings: undefined
  MeterSettings: undefined
  Support: undefined
  Backup: undefined
  About: undefined
}

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>
