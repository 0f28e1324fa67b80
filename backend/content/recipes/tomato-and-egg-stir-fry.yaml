title: Tomato and egg stir-fry
mealType: breakfast
cuisine: Chinese
prepMinutes: 15
servings: 2
ingredients:
  egg: 5
  tomato: 4
  spring onion: 3
  garlic clove: 1
  rapeseed oil: 1 tbsp
  toasted sesame oil: 1 tsp
  cornflour: 1 tsp
  salt: 0.25 tsp
steps:
  - Beat the eggs with the sesame oil and half the salt. Cut the tomatoes into wedges.
  - Heat two-thirds of the rapeseed oil in a wok over a high heat. Add the eggs, fold for 45 seconds into big curds and tip out.
  - Fry the chopped garlic, tomatoes and remaining salt in the rest of the oil for 3 minutes. Stir in the cornflour mixed with 4 tbsp water.
  - Return the eggs for 30 seconds and scatter with sliced spring onions.
illustration: { layout: stir_fry, blended: [] }
