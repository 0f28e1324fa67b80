title: Salmon in green chutney parcels
mealType: dinner
cuisine: Indian
prepMinutes: 25
servings: 2
ingredients:
  salmon fillet: 240 g
  fresh coriander: 40 g
  fresh mint: 15 g
  green chilli: 1
  garlic clove: 2
  desiccated coconut: 6 g
  ground cumin: 1 tsp
  lime: 1
  salt: 0.25 tsp
  frozen peas: 200 g
  wholewheat couscous: 60 g
steps:
  - Heat the oven to 220 °C (200 °C fan). Blend the coriander, mint, chilli, garlic, coconut, cumin, salt and lime juice with a splash of water to a thick chutney.
  - Set each portion of salmon on baking paper, smother with the chutney and fold into a tight parcel. Bake for 12 minutes until the fish flakes.
  - Meanwhile, boil the peas in 120 ml water for 2 minutes. Stir in the couscous, cover and leave off the heat for 5 minutes.
  - Fluff up the couscous and open the parcels over it to catch the juices.
illustration: { layout: plate, blended: [] }
