import { BackupScreen } from '../screens/backup/BackupScreen'
import { Hba1cHistoryScreen } from '../screens/diary/Hba1cHistoryScreen'
import { ReadingFormScreen } from '../screens/diary/ReadingFormScreen'
import { ArticleScreen } from '../screens/learn/ArticleScreen'
import { MeterScreen } from '../screens/meter/MeterScreen'
import { MeterSettingsScreen } from '../screens/meter/MeterSettingsScreen'
import { AddToPlanScreen } from '../screens/plan/AddToPlanScreen'
import { MealPickerScreen } from '../screens/plan/MealPickerScreen'
import { CookingScreen } from '../screens/recipes/CookingScreen'
import { FavouritesScreen } from '../screens/recipes/FavouritesScreen'
import { RecipeDetailScreen } from '../screens/recipes/RecipeDetailScreen'
import { ReportExportScreen } from '../screens/report/ReportExportScreen'
import { ReportPreviewScreen } from '../screens/report/ReportPreviewScreen'
import { BarcodeEntryScreen } from '../screens/scanner/BarcodeEntryScreen'
import { ProductComparisonScreen } from '../screens/scanner/ProductComparisonScreen'
import { ProductFormScreen } from '../screens/scanner/ProductFormScreen'
import { ProductResultScreen } from '../screens/scanner/ProductResultScreen'
import { ScanHistoryScreen } from '../screens/scanner/ScanHistoryScreen'
import { ScannerScreen } from '../screens/scanner/ScannerScreen'
import { AboutScreen } from '../screens/settings/AboutScreen'
import { GlucoseSettingsScreen } from '../screens/settings/GlucoseSettingsScreen'
import { ProfileSettingsScreen } from '../screens/settings/ProfileSettingsScreen'
import { SettingsScreen } from '../screens/settings/SettingsScreen'
import { SupportScreen } from '../screens/settings/SupportScreen'
import { BuildListScreen } from '../screens/shopping/BuildListScreen'
import { ShoppingListScreen } from '../screens/shopping/ShoppingListScreen'
import { Stack } from './stack'
import { StackContainer } from './StackContainer'
import { TabNavigator } from './TabNavigator'

export function MainNavigator() {
  return (
    <StackContainer>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Favourites" component={FavouritesScreen} />
      <Stack.Screen name="RecipeDetail" component={RecipeDetailScreen} />
      <Stack.Screen name="Cooking" component={CookingScreen} />
      <Stack.Screen name="AddToPlan" component={AddToPlanScreen} />
      <Stack.Screen name="MealPicker" component={MealPickerScreen} />
      <Stack.Screen name="BuildList" component={BuildListScreen} />
      <Stack.Screen name="ShoppingList" component={ShoppingListScreen} />
      <Stack.Screen name="ReadingForm" component={ReadingFormScreen} />
      <Stack.Screen name="Hba1cHistory" component={Hba1cHistoryScreen} />
      <Stack.Screen name="ReportExport" component={ReportExportScreen} />
      <Stack.Screen name="ReportPreview" component={ReportPreviewScreen} />
      <Stack.Screen name="Meter" component={MeterScreen} />
      <Stack.Screen name="MeterSettings" component={MeterSettingsScreen} />
      <Stack.Screen name="Scanner" component={ScannerScreen} />
      <Stack.Screen name="BarcodeEntry" component={BarcodeEntryScreen} />
      <Stack.Screen name="ProductResult" component={ProductResultScreen} />
      <Stack.Screen name="ProductForm" component={ProductFormScreen} />
      <Stack.Screen name="ScanHistory" component={ScanHistoryScreen} />
      <Stack.Screen name="ProductComparison" component={ProductComparisonScreen} />
      <Stack.Screen name="Article" component={ArticleScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="ProfileSettings" component={ProfileSettingsScreen} />
      <Stack.Screen name="GlucoseSettings" component={GlucoseSettingsScreen} />
      <Stack.Screen name="Support" component={SupportScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="Backup" component={BackupScreen} />
    </StackContainer>
  )
}
