title: Charred cabbage on butter bean mash
mealType: lunch
cuisine: Everyday
prepMinutes: 30
servings: 2
ingredients:
  Savoy cabbage: 400 g
  tinned butter beans (drained): 340 g
  garlic clove: 3
  pumpkin seeds: 20 g
  fresh parsley: 10 g
  lemon: 1
  smoked paprika: 1 tsp
  olive oil: 5 tsp
  salt: 0.125 tsp
steps:
  - Cut the cabbage into wedges through the root. Sear in a third of the oil over a medium-high heat for 4 minutes a side. Add 80 ml water, cover and steam for 7 minutes until tender.
  - Meanwhile, soften the sliced garlic in half the remaining oil. Add the rinsed beans, salt and 100 ml water, simmer for 5 minutes and mash with the lemon juice.
  - Sizzle the seeds and paprika in the last of the oil for 1 minute.
  - Set the cabbage on the mash and spoon over the seeds and chopped parsley.
illustration: { layout: plate, blended: [tinned butter beans (drained)] }
