title: Feijoada with orange and greens
mealType: dinner
cuisine: Brazilian
prepMinutes: 70
servings: 4
ingredients:
  tinned black beans (drained): 650 g
  lean pork loin steaks: 400 g
  chorizo: 50 g
  onion: 2
  garlic clove: 6
  smoked paprika: 2 tsp
  bay leaf: 2
  red wine vinegar: 1 tbsp
  spring greens: 400 g
  orange: 2
  olive oil: 1 tbsp
steps:
  - Cube the pork and slice the chorizo. Brown in a third of the oil in a casserole over a medium-high heat for 6 minutes.
  - Add the chopped onions and two-thirds of the garlic, crushed, and fry for 6 minutes. Stir in the paprika, bay leaves, beans and 500 ml water.
  - Half cover and simmer gently for 45 minutes until the pork is tender. Mash a ladleful of beans into the pot, add the vinegar and remove the bay.
  - Shred the greens very finely and fry in the remaining oil and garlic for 3 minutes. Serve alongside with the peeled, sliced oranges.
illustration: { layout: stew, blended: [] }
