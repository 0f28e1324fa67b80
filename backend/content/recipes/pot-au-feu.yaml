title: Pot-au-feu
mealType: dinner
cuisine: French
prepMinutes: 180
servings: 4
ingredients:
  lean stewing beef: 700 g
  carrot: 4
  leek: 3
  turnips: 400 g
  new potatoes: 350 g
  Savoy cabbage: 300 g
  onion: 1
  bay leaf: 2
  fresh thyme: 5 g
  Dijon mustard: 4 tsp
  gherkins: 40 g
  salt: 0.25 tsp
steps:
  - Put the beef, in large pieces, in a deep pan with 2 litres cold water. Bring slowly to a simmer and skim well.
  - Char the halved onion in a dry pan and add with the bay, thyme and salt. Cook at the barest bubble for 2 hours.
  - Add the halved carrots, turnips and potatoes and the leeks in long lengths. Simmer for 25 minutes, then add the cabbage in wedges for 10 more.
  - Remove the bay, slice the meat and serve in bowls with the vegetables and broth, with the mustard and gherkins on the side.
illustration: { layout: stew, blended: [] }
