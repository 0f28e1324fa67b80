title: Socca with roasted tomatoes
mealType: breakfast
cuisine: French
prepMinutes: 55
servings: 2
ingredients:
  gram flour: 110 g
  cherry tomatoes: 250 g
  rocket: 30 g
  olive oil: 4 tsp
  fresh rosemary: 2 g
  salt: 0.25 tsp
  black pepper: 0.5 tsp
steps:
  - Whisk the gram flour with 220 ml water, the salt, chopped rosemary and a quarter of the oil. Rest for 30 minutes.
  - Heat the oven to 230 °C (210 °C fan) with a large ovenproof frying pan inside. Toss the tomatoes with another quarter of the oil in a small tin.
  - Swirl the remaining oil into the hot pan and add the batter. Bake alongside the tomatoes for 15 minutes, until crisp-edged.
  - Top with the tomatoes, rocket and pepper.
illustration: { layout: flatbread, blended: [gram flour] }
