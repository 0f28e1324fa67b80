title: Tofu soboro bowl
mealType: lunch
cuisine: Japanese
prepMinutes: 30
servings: 2
ingredients:
  firm tofu: 220 g
  short-grain brown rice: 80 g
  egg: 2
  green beans: 180 g
  shiitake mushrooms: 100 g
  fresh ginger: 15 g
  reduced-salt soy sauce: 4 tsp
  mirin: 1 tbsp
  rapeseed oil: 2 tsp
steps:
  - Boil the rice for 25 minutes until tender, steaming the beans above it for the last 5. Slice them finely on the slant.
  - Meanwhile, stir the beaten eggs briskly in half the oil over a medium-low heat until set in tiny curds. Tip out.
  - Crumble in the tofu with the remaining oil, minced mushrooms and ginger. Fry over a medium-high heat for 8 minutes, then add the soy sauce and mirin and cook dry.
  - Cover the drained rice with stripes of tofu, egg and beans.
illustration: { layout: grain_bowl, blended: [] }
