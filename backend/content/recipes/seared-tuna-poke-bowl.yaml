title: Seared tuna poke bowl
mealType: lunch
cuisine: Hawaiian
prepMinutes: 30
servings: 2
ingredients:
  tuna steak: 220 g
  short-grain brown rice: 80 g
  frozen edamame beans: 120 g
  avocado: 0.5
  cucumber: 0.5
  radishes: 80 g
  spring onion: 2
  reduced-salt soy sauce: 4 tsp
  rice vinegar: 1 tbsp
  toasted sesame oil: 2 tsp
  fresh ginger: 10 g
  nori sheet: 1
steps:
  - Boil the rice for 25 minutes until tender, adding the edamame for the last 4. Drain and stir in the vinegar.
  - Meanwhile, brush the tuna with half the oil and sear in a very hot pan for 1–2 minutes a side, or longer to cook it through.
  - Cube it and toss with the soy sauce, grated ginger, sliced spring onions and remaining oil.
  - Spoon over the rice with the sliced avocado, cucumber and radishes. Snip the nori on top.
illustration: { layout: grain_bowl, blended: [] }
