title: Caponata with chickpeas
mealType: lunch
cuisine: Italian
prepMinutes: 45
servings: 2
ingredients:
  aubergine: 1.5
  tinned chickpeas (drained): 220 g
  tinned chopped tomatoes: 250 g
  celery stick: 2
  red onion: 1
  green olives: 20 g
  capers: 2 tsp
  raisins: 15 g
  olive oil: 2 tbsp
  red wine vinegar: 2 tbsp
  fresh basil: 10 g
steps:
  - Heat the oven to 220 °C (200 °C fan). Cube the aubergine, toss with two thirds of the oil and roast for 25 minutes until golden.
  - Meanwhile, soften the sliced onion and celery in the remaining oil over a medium heat for 8 minutes.
  - Add the tomatoes, rinsed chickpeas, sliced olives, capers, raisins and vinegar. Simmer for 10 minutes, then fold in the aubergine for 5 more.
  - Serve just warm, with the basil torn over.
illustration: { layout: stew, blended: [tinned chopped tomatoes] }
