title: Pastel de choclo
mealType: dinner
cuisine: Chilean
prepMinutes: 75
servings: 4
ingredients:
  lean beef mince: 400 g
  frozen sweetcorn: 600 g
  onion: 3
  egg: 2
  black olives: 40 g
  semi-skimmed milk: 100 ml
  fresh basil: 15 g
  ground cumin: 2 tsp
  paprika: 1 tbsp
  olive oil: 1 tbsp
  salt: 0.5 tsp
  green beans: 400 g
steps:
  - Heat the oven to 200 °C (180 °C fan). Boil the eggs for 9 minutes, peel and slice.
  - Meanwhile, chop the onions and soften in the oil over a medium heat for 10 minutes. Add the mince, cumin, paprika and half the salt, brown for 6 minutes and moisten with 100 ml water.
  - Thaw the sweetcorn in hot water, drain and blend with the milk, basil and remaining salt. Stir over a medium heat for 6 minutes until thick.
  - Layer the beef, eggs, olives and corn in a dish and bake for 30 minutes until well browned. Serve with the beans, boiled for 5 minutes.
illustration: { layout: gratin, blended: [frozen sweetcorn, semi-skimmed milk] }
