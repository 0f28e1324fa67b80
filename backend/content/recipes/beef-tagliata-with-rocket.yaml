title: Beef tagliata with rocket
mealType: dinner
cuisine: Italian
prepMinutes: 15
servings: 2
ingredients:
  lean beef steak: 280 g
  rocket: 80 g
  tinned cannellini beans (drained): 240 g
  cherry tomatoes: 200 g
  Parmesan: 15 g
  fresh rosemary: 3 g
  garlic clove: 1
  balsamic vinegar: 1 tbsp
  olive oil: 4 tsp
  black pepper: 0.5 tsp
steps:
  - Rub the steak with the pepper and a little of the oil. Sear in a very hot pan for 2–3 minutes a side for medium-rare and rest for 5 minutes.
  - Lower the heat and add the remaining oil, the chopped rosemary and garlic, the beans and halved tomatoes. Toss for 2 minutes, then add the vinegar.
  - Spread the rocket over plates and spoon on the warm beans.
  - Slice the steak thinly on the slant, lay it on top with its juices and shave over the Parmesan.
illustration: { layout: salad, blended: [] }
