title: Lamb and okra stew
mealType: dinner
cuisine: Iraqi
prepMinutes: 100
servings: 4
ingredients:
  lean lamb leg: 520 g
  okra: 500 g
  tinned chopped tomatoes: 400 g
  brown basmati rice: 160 g
  onion: 1
  garlic clove: 8
  tomato purée: 3 tbsp
  baharat: 2 tsp
  lemon: 1
  olive oil: 2 tbsp
  salt: 0.5 tsp
steps:
  - Cube the lamb and brown with the chopped onion in the oil over a medium-high heat for 8 minutes. Add the baharat, salt and 500 ml water, cover and simmer for 50 minutes.
  - Trim the okra stalks without cutting into the pods. Add with the whole garlic cloves, tomatoes and purée.
  - Simmer for 30 minutes, stirring as little as possible, until the lamb and okra are tender. Meanwhile, boil the rice for 25 minutes and drain.
  - Sour the stew with the lemon juice and ladle over the rice.
illustration: { layout: stew, blended: [tinned chopped tomatoes] }
