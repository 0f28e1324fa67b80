title: Lentil shepherd's pie
mealType: dinner
cuisine: British
prepMinutes: 75
servings: 4
ingredients:
  dried green lentils: 220 g
  sweet potatoes: 350 g
  cauliflower: 400 g
  chestnut mushrooms: 250 g
  onion: 1
  carrot: 2
  gluten-free reduced-salt vegetable stock: 500 ml
  tomato purée: 2 tbsp
  fresh rosemary: 4 g
  balsamic vinegar: 2 tsp
  olive oil: 3 tbsp
  salt: 0.25 tsp
steps:
  - Dice the onion, carrots and mushrooms and fry in half the oil over a medium-high heat for 8 minutes. Stir in the chopped rosemary and purée.
  - Add the rinsed lentils, stock and 300 ml water. Simmer for 30 minutes until tender and thick, then add the vinegar.
  - Meanwhile, heat the oven to 200 °C (180 °C fan). Boil the peeled, cubed sweet potatoes and cauliflower florets for 12 minutes. Drain, steam dry and mash with the salt and remaining oil.
  - Spread the mash over the lentils in a baking dish and bake for 25 minutes until the peaks brown.
illustration: { layout: gratin, blended: [sweet potatoes, cauliflower] }
