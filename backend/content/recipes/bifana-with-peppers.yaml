title: Bifana with peppers
mealType: lunch
cuisine: Portuguese
prepMinutes: 20
servings: 2
ingredients:
  slice of wholemeal bread: 4
  lean pork loin steaks: 220 g
  red pepper: 2
  garlic clove: 3
  dry white wine: 80 ml
  paprika: 2 tsp
  bay leaf: 1
  Dijon mustard: 2 tsp
  hot pepper sauce: 0.5 tsp
  olive oil: 1 tbsp
steps:
  - Beat the pork until very thin. Turn it in the wine, crushed garlic, paprika, bay leaf and hot sauce.
  - Fry the sliced peppers in half the oil over a high heat for 6 minutes and tip out.
  - Lift out the pork and fry in the remaining oil for 1 minute a side. Add the marinade and boil for 3 minutes until reduced and the meat is cooked through. Discard the bay.
  - Toast the bread, spread with mustard and fill with pork, peppers and pan juices.
illustration: { layout: sandwich, blended: [] }
