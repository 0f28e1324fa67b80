title: Baked egg custards with nutmeg
mealType: snack
cuisine: British
prepMinutes: 50
servings: 4
ingredients:
  semi-skimmed milk: 400 ml
  egg: 3
  maple syrup: 1 tbsp
  vanilla extract: 1.5 tsp
  ground nutmeg: 0.25 tsp
steps:
  - Heat the oven to 150 °C (130 °C fan). Warm the milk until it just steams.
  - Beat the eggs with the syrup and vanilla, then stir in the milk. Strain into ramekins and dust with the nutmeg.
  - Stand them in a roasting tin, pour in hot water to come halfway up and bake for 30–35 minutes, until set with a slight wobble. Eat warm or chilled.
illustration: { layout: yogurt_bowl, blended: [semi-skimmed milk, egg] }
