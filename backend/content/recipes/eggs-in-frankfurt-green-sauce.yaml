title: Eggs in Frankfurt green sauce
mealType: lunch
cuisine: German
prepMinutes: 20
servings: 2
ingredients:
  egg: 4
  new potatoes: 350 g
  green beans: 160 g
  quark: 120 g
  reduced-fat soured cream: 40 g
  fresh parsley: 25 g
  fresh chives: 15 g
  watercress: 30 g
  Dijon mustard: 2 tsp
  lemon: 0.5
  salt: 0.125 tsp
steps:
  - Halve the potatoes and boil for 14 minutes until tender, adding the trimmed beans for the last 5.
  - Meanwhile, boil the eggs for 8 minutes, cool briefly and peel.
  - Blend the herbs and watercress with the soured cream, mustard, lemon juice and salt until vivid green. Stir in the quark, adding a spoonful of water if it is stiff.
  - Pool the cold sauce on plates, set the halved eggs in it and add the hot vegetables.
illustration: { layout: plate, blended: [quark, reduced-fat soured cream, fresh parsley, fresh chives, watercress] }
