title: Barbecue tofu with corn and slaw
mealType: dinner
cuisine: American
prepMinutes: 20
servings: 2
ingredients:
  firm tofu: 280 g
  frozen sweetcorn: 160 g
  red cabbage: 200 g
  carrot: 1
  passata: 120 g
  chipotle paste: 2 tsp
  maple syrup: 1 tsp
  smoked paprika: 1 tsp
  cider vinegar: 2 tbsp
  rapeseed oil: 1 tbsp
  salt: 0.25 tsp
steps:
  - Shred the cabbage, grate the carrot and scrunch with half the vinegar and half the salt.
  - Char the sweetcorn in a dry frying pan over a high heat for 4 minutes and tip out.
  - Blot the tofu, cut into slabs and fry in the oil for 3 minutes a side until golden.
  - Mix the passata, chipotle, syrup, paprika and the remaining vinegar and salt. Pour over the tofu and bubble for 2 minutes, turning, until sticky. Serve with the corn and slaw.
illustration: { layout: plate, blended: [passata] }
