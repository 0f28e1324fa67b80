title: Red onion farinata with chicory
mealType: lunch
cuisine: Italian
prepMinutes: 95
servings: 2
ingredients:
  gram flour: 130 g
  red onion: 1
  head of chicory: 2
  cherry tomatoes: 120 g
  fresh rosemary: 3 g
  olive oil: 2 tbsp
  balsamic vinegar: 2 tsp
  salt: 0.25 tsp
  black pepper: 0.5 tsp
steps:
  - Whisk the flour and salt with 350 ml water until smooth. Rest for 1 hour, then skim off the foam.
  - Heat the oven to 240 °C (220 °C fan) with a large ovenproof frying pan inside. Swirl most of the oil into the hot pan and pour in the stirred batter.
  - Scatter with the finely sliced onion, rosemary leaves and pepper. Bake for 22–25 minutes until set and crisp-edged.
  - Dress the sliced chicory and halved tomatoes with the vinegar and remaining oil. Serve with warm wedges.
illustration: { layout: flatbread, blended: [gram flour] }
