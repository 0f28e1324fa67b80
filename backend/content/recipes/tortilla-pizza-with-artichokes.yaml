title: Tortilla pizza with artichokes
mealType: lunch
cuisine: Italian
prepMinutes: 18
servings: 2
ingredients:
  wholemeal tortilla: 2
  tinned artichoke hearts (drained): 100 g
  tinned cannellini beans (drained): 120 g
  passata: 120 g
  reduced-fat mozzarella: 60 g
  chestnut mushrooms: 100 g
  rocket: 40 g
  garlic clove: 1
  dried oregano: 1 tsp
  olive oil: 1 tbsp
steps:
  - Heat the oven to 220 °C (200 °C fan). Crisp the tortillas on a baking sheet for 2 minutes.
  - Mash the rinsed beans with the passata, grated garlic and oregano and spread almost to the edges.
  - Thinly slice the mushrooms and artichokes, toss in the oil and scatter on top with the torn mozzarella.
  - Bake for 7–8 minutes until bubbling and browned at the rim. Top with the rocket and slice.
illustration: { layout: flatbread, blended: [passata, tinned cannellini beans (drained)] }
