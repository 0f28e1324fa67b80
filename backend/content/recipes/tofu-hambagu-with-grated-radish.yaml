title: Tofu hambagu with grated radish
mealType: dinner
cuisine: Japanese
prepMinutes: 35
servings: 2
ingredients:
  firm tofu: 280 g
  shiitake mushrooms: 100 g
  onion: 0.5
  wholemeal breadcrumbs: 40 g
  egg: 1
  mooli: 200 g
  broccoli: 250 g
  reduced-salt soy sauce: 4 tsp
  mirin: 1 tbsp
  lemon: 0.5
  rapeseed oil: 1 tbsp
steps:
  - Finely chop the onion and mushrooms and fry in a third of the oil over a medium heat for 6 minutes until dry.
  - Squeeze the tofu hard in a clean cloth. Knead with the mushroom mixture, breadcrumbs and egg and shape into oval patties.
  - Fry in the remaining oil over a medium heat for 5 minutes a side until brown and firm. Add the soy sauce, mirin and lemon juice and turn to coat.
  - Steam the broccoli florets for 4 minutes. Grate and drain the mooli, heap on the patties and spoon over the pan juices.
illustration: { layout: patties, blended: [firm tofu, wholemeal breadcrumbs, egg] }
