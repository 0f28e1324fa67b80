title: Tuna noodle casserole
mealType: dinner
cuisine: American
prepMinutes: 45
servings: 4
ingredients:
  tinned tuna in spring water (drained): 300 g
  wholewheat noodles: 180 g
  chestnut mushrooms: 250 g
  frozen peas: 250 g
  onion: 1
  celery stick: 2
  semi-skimmed milk: 450 ml
  wholemeal flour: 25 g
  reduced-fat Cheddar: 60 g
  Dijon mustard: 2 tsp
  rapeseed oil: 2 tbsp
  black pepper: 0.5 tsp
steps:
  - Heat the oven to 200 °C (180 °C fan). Break up the noodles and boil for 2 minutes less than the packet says, then drain.
  - Fry the sliced mushrooms and chopped onion and celery in the oil over a medium-high heat for 8 minutes. Stir in the flour, then gradually the milk, and simmer until thick.
  - Fold in the mustard, pepper, peas, flaked tuna and noodles and tip into a baking dish.
  - Cover with the grated cheese and bake for 20 minutes until bubbling.
illustration: { layout: gratin, blended: [semi-skimmed milk] }
