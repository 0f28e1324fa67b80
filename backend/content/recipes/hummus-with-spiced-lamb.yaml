title: Hummus with spiced lamb
mealType: lunch
cuisine: Lebanese
prepMinutes: 20
servings: 2
ingredients:
  tinned chickpeas (drained): 260 g
  lean lamb leg: 160 g
  tahini: 25 g
  onion: 0.5
  cucumber: 0.5
  red pepper: 1
  pomegranate seeds: 40 g
  lemon: 1
  garlic clove: 1
  baharat: 2 tsp
  olive oil: 2 tsp
  salt: 0.125 tsp
steps:
  - Simmer the rinsed chickpeas for 5 minutes. Drain and blend with the tahini, lemon juice, garlic and about 4 tbsp cold water until very smooth.
  - Chop the lamb and onion finely. Fry in the oil over a high heat for 5 minutes until well browned, adding the baharat and salt for the last minute.
  - Swirl the hummus over plates and spoon the lamb into the middle.
  - Scatter with pomegranate seeds and serve with sticks of cucumber and pepper.
illustration: { layout: dip, blended: [tinned chickpeas (drained), tahini] }
