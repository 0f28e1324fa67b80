title: Key lime pots
mealType: snack
cuisine: American
prepMinutes: 45
servings: 4
ingredients:
  0% Greek yogurt: 300 g
  light soft cheese: 80 g
  lime: 2
  oatcake: 3
  pecans: 20 g
  dates: 25 g
  honey: 2.5 tsp
  vanilla extract: 0.5 tsp
steps:
  - Pulse the oatcakes, pecans and dates to sticky crumbs and press lightly into small glasses.
  - Finely grate the lime zest. Beat the soft cheese with the honey and vanilla until smooth, then fold in the yogurt, most of the zest and the lime juice.
  - Spoon over the bases, chill for 30 minutes to firm up and top with the remaining zest.
illustration: { layout: yogurt_bowl, blended: [0% Greek yogurt, light soft cheese] }
