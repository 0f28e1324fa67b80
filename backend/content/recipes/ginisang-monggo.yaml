title: Ginisang monggo
mealType: dinner
cuisine: Filipino
prepMinutes: 40
servings: 2
ingredients:
  dried moong dal: 160 g
  spinach: 150 g
  oyster mushrooms: 150 g
  tomato: 2
  onion: 1
  garlic clove: 5
  black pepper: 0.5 tsp
  rapeseed oil: 4 tsp
  salt: 0.375 tsp
steps:
  - Rinse the dal and simmer in 750 ml water for 25 minutes, skimming, until soft and bursting.
  - Meanwhile, tear the mushrooms into strips and fry in half the oil over a high heat for 6 minutes until crisp. Set aside.
  - Chop the garlic, onion and tomatoes. Fry the garlic in the remaining oil over a medium heat until golden, then add the onion and tomatoes and cook for 8 minutes to a pulp.
  - Add the dal, salt and pepper and simmer for 5 minutes. Wilt in the spinach and top with the mushrooms.
illustration: { layout: stew, blended: [dried moong dal] }
