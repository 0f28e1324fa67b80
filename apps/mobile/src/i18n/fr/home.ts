export const home = {
  greetings: {
    morning: 'Bonjour',
    afternoon: 'Bonjour',
    evening: 'Bonsoir',
  },
  namedGreeting: '{{greeting}}, {{name}}',
  todaysMeals: 'Repas du jour',
  carbsPlanned: '{{amount}} de glucides',
  noMeals: 'Aucun repas prévu',
  noMealsHint: 'Composez votre semaine en quelques gestes',
}
