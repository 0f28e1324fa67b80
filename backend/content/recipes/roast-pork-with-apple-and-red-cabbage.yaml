title: Roast pork with apple and red cabbage
mealType: dinner
cuisine: British
prepMinutes: 55
servings: 4
ingredients:
  pork fillet: 600 g
  red cabbage: 600 g
  apple: 2
  parsnip: 4
  red onion: 1
  cider vinegar: 3 tbsp
  wholegrain mustard: 4 tsp
  dried sage: 2 tsp
  ground allspice: 0.5 tsp
  rapeseed oil: 3 tbsp
  salt: 0.25 tsp
steps:
  - Heat the oven to 200 °C (180 °C fan). Soften the sliced onion in a third of the oil, then add the shredded cabbage, vinegar, allspice and 150 ml water. Cover and cook gently for 40 minutes.
  - Meanwhile, quarter the parsnips lengthways and roast in half the remaining oil for 15 minutes.
  - Salt the pork and brown in the last of the oil over a high heat. Spread with the mustard and sage.
  - Add to the parsnips with the apples, cut into wedges, and roast for 20 minutes until cooked through. Rest for 5 minutes before slicing.
illustration: { layout: plate, blended: [] }
