title: Hiyayakko with ginger
mealType: snack
cuisine: Japanese
prepMinutes: 10
servings: 2
ingredients:
  silken tofu: 300 g
  spring onion: 2
  fresh ginger: 10 g
  reduced-salt soy sauce: 2 tsp
  toasted sesame oil: 1 tsp
  nori sheet: 0.5
steps:
  - Slide the well-chilled tofu onto kitchen paper and let it drain for 5 minutes. Cut into blocks and lift into small dishes.
  - Finely grate the ginger, slice the spring onions into fine rings and snip the nori into shreds.
  - Heap them on the tofu, then trickle over the soy sauce and sesame oil. Eat cold.
illustration: { layout: snack_plate, blended: [] }
