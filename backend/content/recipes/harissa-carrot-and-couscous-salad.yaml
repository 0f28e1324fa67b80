title: Harissa carrot and couscous salad
mealType: lunch
cuisine: Moroccan
prepMinutes: 35
servings: 2
ingredients:
  carrot: 5
  wholewheat couscous: 80 g
  tinned chickpeas (drained): 100 g
  almonds: 20 g
  low-fat Greek yogurt: 80 g
  harissa paste: 1 tbsp
  cumin seeds: 1 tsp
  fresh coriander: 15 g
  lemon: 0.5
  olive oil: 4 tsp
steps:
  - Heat the oven to 210 °C (190 °C fan). Quarter the carrots lengthways and toss with the rinsed chickpeas, harissa, cumin and most of the oil. Roast for 25 minutes until tender and catching.
  - Meanwhile, cover the couscous with 120 ml boiling water and leave, covered, for 8 minutes.
  - Fork through the lemon juice, remaining oil and chopped coriander.
  - Top with the carrots and chickpeas, a spoonful of yogurt and the roughly chopped almonds.
illustration: { layout: grain_bowl, blended: [] }
