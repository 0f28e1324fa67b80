title: Grilled mackerel with rhubarb
mealType: dinner
cuisine: British
prepMinutes: 25
servings: 2
ingredients:
  mackerel fillet: 240 g
  rhubarb: 200 g
  new potatoes: 280 g
  fennel bulb: 1
  watercress: 60 g
  orange: 0.5
  honey: 1 tsp
  fresh ginger: 5 g
  salt: 0.125 tsp
  black pepper: 0.25 tsp
steps:
  - Slice the potatoes thickly and boil for 12 minutes until tender. Heat the grill to high.
  - Meanwhile, chop the rhubarb and simmer with the grated ginger, honey, orange zest and 2 tbsp water for 6 minutes until collapsed.
  - Slash the mackerel skin, season with the salt and pepper and grill skin up for 5 minutes until blistered and opaque.
  - Shave the fennel and toss with the watercress and chopped orange flesh. Serve with the fish, potatoes and a spoonful of the sharp rhubarb.
illustration: { layout: plate, blended: [rhubarb] }
