title: Soupe au pistou
mealType: lunch
cuisine: French
prepMinutes: 40
servings: 4
ingredients:
  tinned haricot beans (drained): 400 g
  courgette: 2
  green beans: 200 g
  carrot: 2
  leek: 1
  tomato: 2
  wholewheat orzo: 80 g
  reduced-salt vegetable stock: 500 ml
  fresh basil: 50 g
  garlic clove: 3
  olive oil: 4 tbsp
steps:
  - Dice the leek and carrots and soften in a quarter of the oil over a medium heat for 6 minutes.
  - Add the stock and 1 litre water and simmer for 8 minutes. Add the diced courgettes, chopped green beans, haricots and orzo and cook for 12 minutes, until tender.
  - Meanwhile, pound the garlic and basil to a paste. Grate in the tomatoes, discarding the skins, and work in the remaining oil.
  - Ladle into bowls and swirl the pistou into each.
illustration: { layout: soup, blended: [] }
