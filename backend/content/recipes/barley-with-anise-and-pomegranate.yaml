title: Barley with anise and pomegranate
mealType: breakfast
cuisine: Lebanese
prepMinutes: 50
servings: 2
ingredients:
  pearl barley: 80 g
  pomegranate seeds: 80 g
  low-fat Greek yogurt: 160 g
  pistachios: 20 g
  walnuts: 15 g
  star anise: 1
  fennel seeds: 1 tsp
  honey: 1 tsp
steps:
  - Rinse the barley and lightly crush the fennel seeds. Put both in a pan with the star anise and 600 ml water.
  - Cover and simmer for 40 minutes, until the grains are plump and tender with a little liquid left. Discard the star anise and stir in the honey.
  - Roughly chop the pistachios and walnuts.
  - Ladle the warm barley into bowls and top with the yogurt, nuts and pomegranate seeds.
illustration: { layout: grain_bowl, blended: [] }
