title: Koshari
mealType: dinner
cuisine: Egyptian
prepMinutes: 50
servings: 4
ingredients:
  dried green lentils: 130 g
  brown basmati rice: 80 g
  wholewheat penne: 50 g
  tinned chickpeas (drained): 160 g
  onion: 2
  tinned chopped tomatoes: 600 g
  garlic clove: 5
  ground cumin: 1 tbsp
  chilli flakes: 0.5 tsp
  white wine vinegar: 2 tbsp
  olive oil: 4 tbsp
  salt: 0.5 tsp
steps:
  - Slice the onions thinly and fry in most of the oil over a medium heat for 25 minutes until dark and crisp at the edges.
  - Meanwhile, boil the lentils and rice together for 27 minutes, adding the pasta and chickpeas for the last 10. Drain and toss with half the cumin and half the salt.
  - Sizzle the crushed garlic, chilli and remaining cumin in the rest of the oil. Add the vinegar, tomatoes and remaining salt and simmer for 12 minutes.
  - Pile into bowls, spoon over the sauce and crown with the onions.
illustration: { layout: grain_bowl, blended: [tinned chopped tomatoes] }
