title: Shiro with tomato salad
mealType: dinner
cuisine: Ethiopian
prepMinutes: 20
servings: 2
ingredients:
  gram flour: 120 g
  red onion: 1
  tomato: 4
  romaine lettuce: 100 g
  garlic clove: 3
  berbere: 1 tbsp
  jalapeño: 1
  lemon: 0.5
  olive oil: 5 tsp
  salt: 0.125 tsp
steps:
  - Finely chop the onion, garlic and a quarter of the tomatoes. Fry most of the onion in three-quarters of the oil over a medium-high heat for 3 minutes, then add the garlic, chopped tomato and berbere for 2.
  - Whisk the gram flour with 550 ml warm water and pour in. Simmer for 10 minutes, whisking often, until thick, smooth and no longer raw-tasting.
  - Meanwhile, dice the remaining tomatoes, lettuce and jalapeño. Toss with the lemon juice, salt and remaining onion and oil.
  - Serve the shiro bubbling hot with the salad beside it.
illustration: { layout: stew, blended: [gram flour] }
