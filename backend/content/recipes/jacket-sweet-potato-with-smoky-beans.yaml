title: Jacket sweet potato with smoky beans
mealType: lunch
cuisine: Everyday
prepMinutes: 55
servings: 2
ingredients:
  sweet potatoes: 320 g
  tinned haricot beans (drained): 220 g
  tinned chopped tomatoes: 220 g
  onion: 0.5
  garlic clove: 2
  spinach: 80 g
  smoked paprika: 2 tsp
  cider vinegar: 2 tsp
  olive oil: 4 tsp
  salt: 0.125 tsp
steps:
  - Heat the oven to 200 °C (180 °C fan). Prick the sweet potatoes, rub with a little of the oil and bake for 45 minutes until soft.
  - Meanwhile, soften the chopped onion and garlic in the remaining oil over a medium heat for 6 minutes. Add the paprika, tomatoes, rinsed beans, salt and 80 ml water.
  - Simmer for 15 minutes until thick, then stir in the spinach and vinegar.
  - Split the potatoes and spoon in the beans.
illustration: { layout: stuffed, blended: [tinned chopped tomatoes] }
