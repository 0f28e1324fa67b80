title: Sweet and sour peperonata
mealType: snack
cuisine: Italian
prepMinutes: 45
servings: 4
ingredients:
  red pepper: 3
  green pepper: 1
  red onion: 1
  tomato: 2
  olive oil: 2 tbsp
  raisins: 15 g
  red wine vinegar: 4 tsp
  garlic clove: 2
  fresh basil: 8 g
  salt: 0.25 tsp
steps:
  - Slice the onion and garlic and cut the peppers into thick strips. Fry in the oil with the salt over a medium heat for 10 minutes.
  - Add the chopped tomatoes and the raisins, cover and stew gently for 20 minutes, until the peppers are silky.
  - Uncover, add the vinegar and bubble for 4 minutes, until the juices cling. Tear in the basil and serve warm or cold.
illustration: { layout: stew, blended: [] }
