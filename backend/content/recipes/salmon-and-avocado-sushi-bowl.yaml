title: Salmon and avocado sushi bowl
mealType: lunch
cuisine: Japanese
prepMinutes: 35
servings: 2
ingredients:
  salmon fillet: 200 g
  short-grain brown rice: 80 g
  avocado: 0.5
  cucumber: 0.5
  carrot: 2
  nori sheet: 2
  sesame seeds: 8 g
  rice vinegar: 2 tbsp
  mirin: 2 tsp
  reduced-salt soy sauce: 4 tsp
  fresh ginger: 15 g
steps:
  - Simmer the rice for 28 minutes until tender. Meanwhile, shave the ginger and carrots into ribbons and steep in the vinegar and mirin.
  - Brush the salmon with a little of the soy sauce and grill under a high heat for 7–8 minutes until opaque.
  - Drain the rice, stir in the pickling liquid and fan briefly to cool.
  - Top with the flaked salmon, pickles, sliced avocado and cucumber, torn nori and sesame seeds. Sprinkle with the remaining soy sauce.
illustration: { layout: grain_bowl, blended: [] }
