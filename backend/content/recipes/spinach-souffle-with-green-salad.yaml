title: Spinach soufflé with green salad
mealType: dinner
cuisine: French
prepMinutes: 50
servings: 2
ingredients:
  egg: 3
  spinach: 250 g
  semi-skimmed milk: 150 ml
  wholemeal flour: 25 g
  reduced-fat Cheddar: 25 g
  Little Gem lettuce: 2
  frozen broad beans: 200 g
  olive oil: 4 tsp
  white wine vinegar: 2 tsp
  Dijon mustard: 1 tsp
  ground nutmeg: 0.25 tsp
steps:
  - Heat the oven to 190 °C (170 °C fan) and brush a soufflé dish with a little oil. Wilt the spinach, squeeze very dry and chop.
  - Cook the flour in half the remaining oil for 1 minute, then whisk in the milk until thick. Separate the eggs. Off the heat, beat in the yolks, spinach, grated cheese and nutmeg.
  - Whisk the whites to stiff peaks, fold in and bake in the dish for 25 minutes until risen and just set.
  - Boil the beans for 4 minutes and toss with the lettuce leaves, mustard, vinegar and last of the oil. Serve at once.
illustration: { layout: gratin, blended: [egg, spinach, semi-skimmed milk] }
