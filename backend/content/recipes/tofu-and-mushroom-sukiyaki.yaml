title: Tofu and mushroom sukiyaki
mealType: dinner
cuisine: Japanese
prepMinutes: 20
servings: 2
ingredients:
  firm tofu: 300 g
  shiitake mushrooms: 120 g
  oyster mushrooms: 120 g
  Chinese leaf: 250 g
  leek: 1
  wholewheat noodles: 60 g
  reduced-salt soy sauce: 5 tsp
  mirin: 2 tbsp
  rapeseed oil: 2 tsp
steps:
  - Boil the noodles for 4 minutes and rinse. Cut the tofu into slabs, the leek into diagonal slices and the Chinese leaf into wide strips. Trim the mushrooms.
  - Sear the tofu and leek in the oil in a wide, shallow pan over a high heat for 5 minutes until browned.
  - Push to one side and arrange the mushrooms and leaves in their own heaps. Add the soy sauce, mirin and 250 ml boiling water, cover and simmer for 5 minutes.
  - Tuck in the noodles, heat for 1 minute and serve from the pan.
illustration: { layout: stew, blended: [] }
