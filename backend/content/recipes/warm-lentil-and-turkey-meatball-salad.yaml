title: Warm lentil and turkey meatball salad
mealType: lunch
cuisine: German
prepMinutes: 20
servings: 2
ingredients:
  lean turkey mince: 200 g
  tinned green lentils (drained): 260 g
  carrot: 1
  leek: 1
  mixed salad leaves: 50 g
  dried marjoram: 2 tsp
  ground nutmeg: 0.125 tsp
  wholegrain mustard: 2 tsp
  cider vinegar: 4 tsp
  rapeseed oil: 1 tbsp
  salt: 0.125 tsp
steps:
  - Knead the turkey with the marjoram, nutmeg and salt and roll into small balls. Fry in half the oil over a medium heat for 10 minutes until browned and cooked through.
  - Meanwhile, finely dice the carrot and leek and soften in the remaining oil in another pan for 6 minutes.
  - Add the rinsed lentils and a splash of water, heat for 2 minutes and stir in the mustard and vinegar.
  - Spoon over the leaves and top with the meatballs.
illustration: { layout: meatballs, blended: [lean turkey mince] }
