title: Baked sea bass with chermoula
mealType: dinner
cuisine: Moroccan
prepMinutes: 55
servings: 2
ingredients:
  sea bass fillet: 280 g
  new potatoes: 300 g
  green pepper: 1
  carrot: 2
  tomato: 2
  fresh coriander: 30 g
  garlic clove: 3
  lemon: 1
  ground cumin: 2 tsp
  paprika: 2 tsp
  olive oil: 5 tsp
  salt: 0.25 tsp
steps:
  - Heat the oven to 200 °C (180 °C fan). Blend the coriander, garlic, lemon juice, cumin, paprika, oil and salt to a rough paste. Rub half over the fish and chill.
  - Slice the potatoes, carrots, pepper and tomatoes thinly and layer in a baking dish. Loosen the remaining chermoula with 100 ml water and pour over.
  - Cover and bake for 35 minutes until the potatoes are tender.
  - Lay the fish on top and bake uncovered for 10 minutes until it flakes.
illustration: { layout: traybake, blended: [fresh coriander] }
