title: Teriyaki salmon with greens
mealType: dinner
cuisine: Japanese
prepMinutes: 20
servings: 2
ingredients:
  salmon fillet: 240 g
  broccoli: 250 g
  pak choi: 200 g
  wholewheat noodles: 80 g
  reduced-salt soy sauce: 4 tsp
  mirin: 2 tbsp
  honey: 0.5 tsp
  fresh ginger: 10 g
  sesame seeds: 5 g
  rapeseed oil: 1 tsp
steps:
  - Grate the ginger and mix with the soy sauce, mirin, honey and 2 tbsp water.
  - Fry the salmon skin-side down in the oil over a medium-high heat for 4 minutes, then turn for 2. Pour in the sauce and spoon it over for 2 minutes until the fish is lacquered and flakes.
  - Meanwhile, cut the broccoli into florets and halve the pak choi. Boil the noodles for 5 minutes, adding the broccoli after 1 minute and the pak choi after 3.
  - Drain, top with the salmon and its glaze and sprinkle with the sesame seeds.
illustration: { layout: plate, blended: [] }
