title: Lemongrass tofu noodle bowl
mealType: lunch
cuisine: Vietnamese
prepMinutes: 20
servings: 2
ingredients:
  firm tofu: 240 g
  brown rice noodles: 80 g
  carrot: 2
  cucumber: 0.5
  Little Gem lettuce: 1
  lemongrass stalk: 2
  garlic clove: 2
  red chilli: 1
  fresh mint: 15 g
  tamari: 1 tbsp
  lime: 1
  maple syrup: 1 tsp
  rapeseed oil: 1 tbsp
steps:
  - Boil the noodles for 5 minutes, rinse until cool and divide between bowls. Shred the carrots, cucumber and lettuce and add with the mint.
  - Cut the tofu into strips and fry in the oil over a medium-high heat for 6 minutes until golden.
  - Mince the tender core of the lemongrass with the garlic and chilli. Add to the pan for 2 minutes, then splash in half the tamari.
  - Spoon over the noodles. Dress with the lime juice, syrup and remaining tamari, mixed with 3 tbsp water.
illustration: { layout: noodles, blended: [] }
