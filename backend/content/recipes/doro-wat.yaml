title: Doro wat
mealType: dinner
cuisine: Ethiopian
prepMinutes: 85
servings: 2
ingredients:
  skinless chicken drumsticks: 400 g
  egg: 2
  red onion: 4
  garlic clove: 4
  fresh ginger: 20 g
  berbere: 1 tbsp
  paprika: 2 tsp
  ground cardamom: 0.25 tsp
  tomato purée: 1 tbsp
  lemon: 0.5
  rapeseed oil: 1 tbsp
  teff flour: 50 g
steps:
  - Chop the onions very finely and cook in a dry covered pan over a medium-low heat for 15 minutes, stirring. Add the oil and fry for 15 more until jammy.
  - Grate in the garlic and ginger and add the berbere, paprika and purée. Rub the chicken with the lemon juice and add with 250 ml water. Cover and simmer for 40 minutes until tender and cooked through.
  - Boil the eggs for 9 minutes, peel, score and add with the cardamom for the last 10 minutes.
  - Whisk the teff with 100 ml water. Cook thin flatbreads in a hot non-stick pan, covered, for 2 minutes without turning, and serve underneath.
illustration: { layout: stew, blended: [red onion, berbere] }
