title: Baked ta'ameya with tomato salad
mealType: breakfast
cuisine: Egyptian
prepMinutes: 40
servings: 2
ingredients:
  frozen broad beans: 300 g
  gram flour: 40 g
  fresh coriander: 25 g
  spring onion: 4
  garlic clove: 2
  sesame seeds: 15 g
  tomato: 2
  olive oil: 1 tbsp
  ground coriander: 2 tsp
  ground cumin: 1 tsp
  lemon: 0.5
  salt: 0.25 tsp
steps:
  - Heat the oven to 210 °C (190 °C fan). Thaw the beans in boiling water for 3 minutes, drain and dry well.
  - Pulse to a coarse paste with the gram flour, fresh coriander, garlic, spices, salt and half the spring onions.
  - Shape into small discs, press into the sesame seeds and brush with the oil. Bake on a lined tray for 22 minutes, turning once, until crisp.
  - Dice the tomatoes, toss with the remaining sliced spring onions and the lemon juice and serve alongside.
illustration: { layout: meatballs, blended: [frozen broad beans, gram flour, fresh coriander, spring onion] }
