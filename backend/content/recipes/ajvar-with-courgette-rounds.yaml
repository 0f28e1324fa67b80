title: Ajvar with courgette rounds
mealType: snack
cuisine: Serbian
prepMinutes: 75
servings: 4
ingredients:
  red pepper: 4
  aubergine: 1
  courgette: 1
  rapeseed oil: 2 tbsp
  garlic clove: 2
  red wine vinegar: 2 tsp
  chilli flakes: 0.25 tsp
  salt: 0.25 tsp
steps:
  - Heat the oven to 240 °C (220 °C fan). Prick the aubergine and roast it with the whole peppers for 30 minutes, turning once, until blackened.
  - Cover in a bowl for 10 minutes, then peel, deseed and pulse to a coarse purée with the garlic.
  - Simmer with the oil, chilli and salt over a low heat for 20 minutes, stirring often, until a spoon leaves a trail. Add the vinegar.
  - Cool a little and serve with the raw courgette, sliced into rounds.
illustration: { layout: dip, blended: [red pepper, aubergine] }
