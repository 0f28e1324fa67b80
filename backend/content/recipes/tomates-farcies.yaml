title: Tomates farcies
mealType: dinner
cuisine: French
prepMinutes: 65
servings: 4
ingredients:
  tomato: 12
  lean pork mince: 450 g
  brown basmati rice: 140 g
  onion: 1
  courgette: 1
  tinned green lentils (drained): 200 g
  garlic clove: 3
  fresh parsley: 20 g
  dried mixed herbs: 2 tsp
  olive oil: 2 tbsp
  salt: 0.5 tsp
steps:
  - Heat the oven to 190 °C (170 °C fan). Slice lids off the tomatoes, scoop the pulp into a baking dish and drain the shells upside down.
  - Soften the finely chopped onion, courgette and garlic in half the oil over a medium heat for 6 minutes. Cool slightly and mix with the pork, lentils, chopped parsley, dried herbs and salt.
  - Fill the tomatoes, replace the lids and sit them on the pulp. Drizzle with the remaining oil and bake for 40 minutes until cooked through.
  - Meanwhile, boil the rice for 25 minutes. Drain and serve with the tomatoes and their juices.
illustration: { layout: stuffed, blended: [lean pork mince] }
