title: Moong dal chilla
mealType: breakfast
cuisine: Indian
prepMinutes: 145
servings: 2
ingredients:
  dried moong dal: 130 g
  carrot: 1
  red onion: 0.5
  green chilli: 1
  fresh ginger: 10 g
  fresh coriander: 10 g
  rapeseed oil: 1 tbsp
  cumin seeds: 1 tsp
  lemon: 0.5
  salt: 0.25 tsp
steps:
  - Soak the dal in warm water for 2 hours. Drain and blend with the ginger, chilli, cumin, salt and 130 ml water to a smooth batter.
  - Grate the carrot and finely chop the onion and coriander.
  - Lightly oil a non-stick pan over a medium heat. Spread a ladleful of batter thinly, press on some vegetables and cook for 3 minutes. Flip for 2 minutes, until cooked through.
  - Repeat, oiling each time, and serve with a squeeze of lemon.
illustration: { layout: pancakes, blended: [dried moong dal] }
