title: Tempeh and green bean scramble
mealType: breakfast
cuisine: Indonesian
prepMinutes: 20
servings: 2
ingredients:
  tempeh: 220 g
  green beans: 200 g
  shallot: 2
  tomato: 1
  red chilli: 1
  garlic clove: 2
  rapeseed oil: 2 tsp
  tamari: 2 tsp
  ground coriander: 1 tsp
  lime: 0.5
steps:
  - Crumble the tempeh and fry in the oil over a medium-high heat for 5 minutes, until golden.
  - Add the sliced shallots, garlic and chilli with the coriander and stir for 2 minutes.
  - Cut the beans into 1 cm pieces and add with the chopped tomato and 5 tbsp water. Cover and cook for 5 minutes, until just tender.
  - Uncover, toss with the tamari until dry and finish with the lime juice.
illustration: { layout: scramble, blended: [tempeh] }
