title: Pork with chilli and basil
mealType: dinner
cuisine: Thai
prepMinutes: 20
servings: 2
ingredients:
  lean pork mince: 250 g
  green beans: 250 g
  egg: 2
  fresh basil: 30 g
  garlic clove: 5
  red chilli: 2
  shallot: 2
  oyster sauce: 2 tsp
  fish sauce: 1 tsp
  rapeseed oil: 2 tsp
  bulgur wheat: 70 g
steps:
  - Boil the bulgur for 10 minutes and drain. Meanwhile, pound the garlic and chillies roughly, slice the shallots and cut the beans into 1 cm pieces.
  - Fry the garlic, chillies and shallots in half the oil over a high heat for 30 seconds. Add the pork and beans and stir-fry for 6 minutes until browned and cooked through.
  - Add the oyster and fish sauces and a splash of water, then wilt in the basil off the heat.
  - Fry the eggs in the remaining oil for 3 minutes until lacy-edged and set. Serve on top of the pork and bulgur.
illustration: { layout: stir_fry, blended: [] }
