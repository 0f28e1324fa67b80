title: Buljol with cod and avocado
mealType: breakfast
cuisine: Trinidadian
prepMinutes: 40
servings: 2
ingredients:
  cod fillet: 250 g
  avocado: 1
  tomato: 2
  green pepper: 1
  red onion: 0.5
  Scotch bonnet chilli: 0.25
  olive oil: 1 tbsp
  lime: 1
  fresh thyme: 2 g
  salt: 0.25 tsp
steps:
  - Rub the cod with the salt and chill for 20 minutes to firm the flesh.
  - Poach in barely simmering water for 6 minutes, until opaque, then drain and flake finely.
  - Dice the tomatoes, pepper and onion, mince the deseeded chilli and pile on the fish with the thyme leaves.
  - Heat the oil until shimmering and pour it over. Toss with the lime juice and serve with sliced avocado.
illustration: { layout: salad, blended: [] }
