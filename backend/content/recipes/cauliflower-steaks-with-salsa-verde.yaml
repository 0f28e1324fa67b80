title: Cauliflower steaks with salsa verde
mealType: dinner
cuisine: Everyday
prepMinutes: 20
servings: 2
ingredients:
  cauliflower: 500 g
  tinned cannellini beans (drained): 340 g
  fresh parsley: 25 g
  fresh mint: 8 g
  capers: 1 tbsp
  garlic clove: 1
  lemon: 1
  Dijon mustard: 1 tsp
  olive oil: 7 tsp
steps:
  - Cut the cauliflower through the stem into 2 cm slabs. Fry with any loose florets in a third of the oil over a medium-high heat for 4 minutes a side. Add a splash of water and cover for 4 minutes until tender.
  - Meanwhile, finely chop the herbs and capers and mix with the mustard, half the lemon juice and the remaining oil.
  - Simmer the beans with the crushed garlic and 80 ml water for 3 minutes, then mash with the remaining juice.
  - Set the steaks on the mash and spoon over the salsa.
illustration: { layout: plate, blended: [tinned cannellini beans (drained)] }
