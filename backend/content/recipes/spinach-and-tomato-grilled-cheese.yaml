title: Spinach and tomato grilled cheese
mealType: lunch
cuisine: American
prepMinutes: 15
servings: 2
ingredients:
  slice of wholemeal bread: 4
  spinach: 200 g
  tomato: 3
  reduced-fat Cheddar: 65 g
  garlic clove: 1
  olive oil: 1 tbsp
  balsamic vinegar: 1 tsp
  chilli flakes: 0.25 tsp
steps:
  - Sizzle the sliced garlic and chilli in a little of the oil over a medium heat for 30 seconds. Wilt in the spinach, then squeeze it dry in a sieve.
  - Slice the tomatoes. Sandwich the bread with grated cheese, the spinach, a layer of tomato and more cheese.
  - Brush the outsides with the remaining oil. Fry over a medium-low heat for 3–4 minutes a side, pressing, until golden and molten.
  - Serve with the remaining tomato, sprinkled with the vinegar.
illustration: { layout: sandwich, blended: [] }
