export const home = {
  greetings: {
    morning: 'Good morning',
    afternoon: 'Good afternoon',
    evening: 'Good evening',
  },
  namedGreeting: '{{greeting}}, {{name}}',
  todaysMeals: 'Today’s meals',
  carbsPlanned: '{{amount}} carbs planned',
  noMeals: 'No meals planned',
  noMealsHint: 'Plan your week in a few taps',
}
