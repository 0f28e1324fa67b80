title: Sweet and sour pork
mealType: dinner
cuisine: Chinese
prepMinutes: 20
servings: 2
ingredients:
  pork fillet: 280 g
  pineapple: 120 g
  red pepper: 1
  green pepper: 1
  red onion: 1
  garlic clove: 2
  tomato purée: 1 tbsp
  rice vinegar: 2 tbsp
  reduced-salt soy sauce: 4 tsp
  honey: 1 tsp
  cornflour: 1 tbsp
  rapeseed oil: 1 tbsp
  bulgur wheat: 60 g
steps:
  - Boil the bulgur for 10 minutes and drain. Meanwhile, cut the pork, pineapple, peppers and onion into bite-sized pieces and toss the pork in the cornflour.
  - Crush the garlic and mix with the purée, vinegar, soy sauce, honey and 100 ml water.
  - Fry the pork in the oil in a wok over a high heat for 5 minutes until golden. Add the peppers, onion and pineapple and toss for 3 minutes.
  - Pour in the sauce and bubble for 2 minutes until sticky and the pork is cooked through. Serve on the bulgur.
illustration: { layout: stir_fry, blended: [] }
