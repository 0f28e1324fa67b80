title: Pumpkin and white bean velouté
mealType: lunch
cuisine: French
prepMinutes: 50
servings: 2
ingredients:
  pumpkin: 550 g
  tinned haricot beans (drained): 200 g
  shallot: 2
  garlic clove: 2
  gluten-free reduced-salt vegetable stock: 300 ml
  olive oil: 1 tbsp
  pumpkin seeds: 20 g
  dried sage: 1 tsp
  ground nutmeg: 0.125 tsp
  cider vinegar: 1 tsp
steps:
  - Heat the oven to 210 °C (190 °C fan). Peel and cube the pumpkin and halve the shallots. Toss with the peeled garlic, sage and oil.
  - Roast for 30 minutes, until soft and browned, toasting the seeds in a corner of the tray for the last 4 minutes.
  - Simmer the vegetables with the beans, stock and 350 ml water for 5 minutes.
  - Blend with the nutmeg and vinegar for 2 minutes, until perfectly smooth, and top with the seeds.
illustration: { layout: soup, blended: [pumpkin, tinned haricot beans (drained), shallot] }
