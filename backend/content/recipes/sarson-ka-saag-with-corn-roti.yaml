title: Sarson ka saag with corn roti
mealType: dinner
cuisine: Indian
prepMinutes: 50
servings: 2
ingredients:
  spring greens: 250 g
  spinach: 200 g
  rocket: 80 g
  masa harina: 85 g
  onion: 1
  garlic clove: 4
  fresh ginger: 20 g
  green chilli: 2
  rapeseed oil: 1 tbsp
  ghee: 2 tsp
  salt: 0.25 tsp
  low-fat Greek yogurt: 150 g
steps:
  - Chop the greens, spinach, rocket, chillies and ginger. Simmer, covered, with the salt and 250 ml water for 25 minutes, then blend coarsely with a tablespoon of the masa harina.
  - Meanwhile, chop the onion and garlic and fry in the oil over a medium heat for 8 minutes. Add the purée and cook for 10 minutes.
  - Knead the remaining masa with about 100 ml warm water. Pat into thin rounds between sheets of baking paper and cook in a hot dry pan for 2 minutes a side.
  - Melt the ghee over the saag and serve with the rotis and yogurt.
illustration: { layout: stew, blended: [spring greens, spinach, rocket] }
