title: Roast lamb with mint sauce
mealType: dinner
cuisine: British
prepMinutes: 65
servings: 4
ingredients:
  lean lamb leg: 600 g
  new potatoes: 550 g
  carrot: 4
  frozen peas: 300 g
  fresh mint: 25 g
  garlic clove: 3
  fresh rosemary: 5 g
  white wine vinegar: 3 tbsp
  honey: 1 tsp
  olive oil: 2 tbsp
  salt: 0.375 tsp
steps:
  - Heat the oven to 200 °C (180 °C fan). Halve the potatoes and carrots, toss with half the oil and roast for 15 minutes.
  - Pierce the lamb all over and push in slivers of garlic and tufts of rosemary. Rub with the salt and remaining oil, set on the vegetables and roast for 30–35 minutes for pink meat.
  - Chop the mint finely, cover with 3 tbsp boiling water and stir in the honey and vinegar.
  - Rest the lamb for 10 minutes while you boil the peas for 3. Carve and spoon over the sauce.
illustration: { layout: plate, blended: [] }
