title: Chocolate hazelnut overnight oats
mealType: breakfast
cuisine: Everyday
prepMinutes: 490
servings: 2
ingredients:
  porridge oats: 70 g
  semi-skimmed milk: 220 ml
  0% Greek yogurt: 150 g
  hazelnuts: 30 g
  dates: 20 g
  cocoa powder: 2 tbsp
  strawberries: 100 g
  vanilla extract: 0.5 tsp
steps:
  - Chop the dates very finely and mash with the cocoa and 4 tbsp boiling water to a glossy paste.
  - Whisk in the milk, yogurt and vanilla, then stir in the oats. Divide between jars, cover and chill for 8 hours.
  - Toast the hazelnuts in a dry pan over a medium heat for 3 minutes and crush them roughly.
  - Stir the oats and top with the nuts and sliced strawberries.
illustration: { layout: porridge, blended: [porridge oats, cocoa powder, semi-skimmed milk, 0% Greek yogurt, dates] }
