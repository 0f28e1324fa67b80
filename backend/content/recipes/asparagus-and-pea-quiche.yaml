title: Asparagus and pea quiche
mealType: lunch
cuisine: British
prepMinutes: 65
servings: 4
ingredients:
  asparagus: 300 g
  frozen peas: 250 g
  wholemeal flour: 180 g
  egg: 5
  ricotta: 120 g
  semi-skimmed milk: 120 ml
  reduced-fat Cheddar: 40 g
  rapeseed oil: 3.5 tbsp
  fresh mint: 10 g
  salt: 0.5 tsp
steps:
  - Heat the oven to 190 °C (170 °C fan). Mix the flour, oil, half the salt and about 70 ml water to a dough. Roll thinly, line a tart tin, prick and bake for 15 minutes.
  - Cut the asparagus into short lengths, boil with the peas for 2 minutes and drain very well.
  - Whisk the eggs, ricotta, milk, chopped mint and remaining salt.
  - Fill the case with the vegetables and custard, grate over the Cheddar and bake for 30 minutes until set. Rest for 5 minutes.
illustration: { layout: omelette, blended: [egg, wholemeal flour, ricotta, semi-skimmed milk] }
