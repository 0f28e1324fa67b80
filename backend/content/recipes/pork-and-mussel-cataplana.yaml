title: Pork and mussel cataplana
mealType: dinner
cuisine: Portuguese
prepMinutes: 45
servings: 4
ingredients:
  pork fillet: 450 g
  mussels in the shell: 800 g
  new potatoes: 500 g
  red pepper: 2
  onion: 2
  tinned chopped tomatoes: 400 g
  dry white wine: 150 ml
  garlic clove: 4
  paprika: 1 tbsp
  bay leaf: 2
  fresh coriander: 20 g
  olive oil: 3 tbsp
steps:
  - Cube the pork and toss with the paprika and crushed garlic. Brown in half the oil in a lidded pan over a medium-high heat, then lift out.
  - Soften the sliced onions and peppers in the remaining oil for 7 minutes. Add the wine, tomatoes, bay and thinly sliced potatoes, cover and simmer for 20 minutes.
  - Scrub the mussels, discarding any that stay open when tapped. Add with the pork, cover tightly and cook for 6 minutes until the meat is cooked through.
  - Discard the bay and any closed shells and scatter with the chopped coriander.
illustration: { layout: stew, blended: [tinned chopped tomatoes] }
