title: Cawl
mealType: dinner
cuisine: Welsh
prepMinutes: 115
servings: 4
ingredients:
  lean lamb leg: 550 g
  swede: 400 g
  potatoes: 400 g
  carrot: 3
  parsnip: 1
  leek: 3
  reduced-salt chicken stock: 500 ml
  fresh parsley: 20 g
  rapeseed oil: 1 tbsp
  salt: 0.125 tsp
  black pepper: 0.5 tsp
steps:
  - Cut the lamb into chunks and seal in the oil in a deep pan over a medium-high heat. Add the stock, salt and 1 litre water, bring to a simmer and skim.
  - Cover and cook gently for 1 hour.
  - Peel and chunk the swede, carrots and parsnip and simmer with the lamb for 15 minutes. Add the quartered potatoes for 15 more.
  - Add the sliced leeks and cook for 8 minutes until everything is tender. Stir in the chopped parsley and pepper and ladle into deep bowls.
illustration: { layout: soup, blended: [] }
