title: Beef Madras
mealType: dinner
cuisine: Indian
prepMinutes: 130
servings: 4
ingredients:
  lean stewing beef: 560 g
  tinned chopped tomatoes: 400 g
  onion: 2
  garlic clove: 4
  fresh ginger: 25 g
  curry powder: 2 tbsp
  cayenne pepper: 1 tsp
  mustard seeds: 1 tsp
  curry leaf: 12
  tamarind paste: 1 tbsp
  rapeseed oil: 2 tbsp
  salt: 0.5 tsp
  brown basmati rice: 160 g
  green beans: 400 g
steps:
  - Cube the beef and brown in half the oil in a casserole over a high heat. Lift out.
  - Pop the mustard seeds and curry leaves in the remaining oil. Add the chopped onions and fry over a medium heat for 10 minutes, then grate in the garlic and ginger and add the curry powder and cayenne.
  - Return the beef with the tomatoes, salt and 300 ml water. Cover and simmer gently for 90 minutes until tender, then add the tamarind and reduce uncovered for 10 minutes.
  - Meanwhile, boil the rice for 25 minutes and steam the beans for 5 to serve alongside.
illustration: { layout: stew, blended: [tinned chopped tomatoes] }
