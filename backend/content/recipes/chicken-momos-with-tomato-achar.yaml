title: Chicken momos with tomato achar
mealType: dinner
cuisine: Nepali
prepMinutes: 60
servings: 2
ingredients:
  chicken mince: 220 g
  wholemeal flour: 110 g
  white cabbage: 120 g
  spring onion: 4
  fresh ginger: 15 g
  garlic clove: 3
  garam masala: 1 tsp
  tomato: 3
  red chilli: 1
  sesame seeds: 15 g
  salt: 0.375 tsp
steps:
  - Knead the flour with about 70 ml water for 5 minutes until smooth. Cover and rest for 20 minutes.
  - Finely chop the cabbage, spring onions and ginger and mix with the chicken, garam masala and two-thirds of the salt.
  - Char the halved tomatoes, chilli and garlic in a hot dry pan for 8 minutes, adding the sesame for the last minute. Blend with the remaining salt.
  - Roll the dough very thinly, cut 8 cm rounds, fill and pleat shut. Steam on baking paper for 12 minutes until cooked through, and serve with the achar.
illustration: { layout: meatballs, blended: [wholemeal flour, chicken mince] }
