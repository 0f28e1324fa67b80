title: Cauliflower soup with hazelnuts
mealType: lunch
cuisine: French
prepMinutes: 20
servings: 2
ingredients:
  cauliflower: 450 g
  tinned butter beans (drained): 180 g
  hazelnuts: 35 g
  shallot: 2
  semi-skimmed milk: 150 ml
  gluten-free reduced-salt vegetable stock: 200 ml
  olive oil: 2 tsp
  lemon: 0.25
  ground nutmeg: 0.125 tsp
  fresh parsley: 5 g
steps:
  - Slice the shallots and soften in the oil over a medium heat for 2 minutes while you chop the cauliflower small.
  - Add the cauliflower, beans, stock and 350 ml boiling water. Cover and boil for 9 minutes, until very tender.
  - Meanwhile, toast the hazelnuts in a dry pan for 4 minutes and chop with the parsley.
  - Blend the soup with the milk, nutmeg and a squeeze of lemon, and scatter the hazelnuts on top.
illustration:
  { layout: soup, blended: [cauliflower, tinned butter beans (drained), semi-skimmed milk] }
