title: Sweetcorn fritters with salsa
mealType: breakfast
cuisine: Australian
prepMinutes: 20
servings: 2
ingredients:
  frozen sweetcorn: 200 g
  egg: 2
  gram flour: 45 g
  spring onion: 3
  tomato: 2
  avocado: 0.5
  fresh coriander: 10 g
  lime: 0.5
  rapeseed oil: 2 tsp
  smoked paprika: 0.5 tsp
  salt: 0.125 tsp
steps:
  - Cover the sweetcorn with boiling water for 2 minutes and drain well.
  - Beat the eggs, gram flour, paprika and salt to a thick batter. Fold in the corn and sliced spring onions.
  - Fry heaped spoonfuls in the oil over a medium heat for 3 minutes a side, until golden and firm.
  - Dice the tomatoes and avocado, toss with the lime juice and chopped coriander and spoon over the fritters.
illustration: { layout: patties, blended: [egg, gram flour] }
