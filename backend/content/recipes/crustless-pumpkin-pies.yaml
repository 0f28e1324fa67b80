title: Crustless pumpkin pies
mealType: snack
cuisine: American
prepMinutes: 70
servings: 4
ingredients:
  pumpkin: 400 g
  egg: 2
  semi-skimmed milk: 120 ml
  dates: 35 g
  pecans: 25 g
  maple syrup: 2 tsp
  ground cinnamon: 1 tsp
  ground ginger: 0.5 tsp
  ground nutmeg: 0.125 tsp
steps:
  - Peel and cube the pumpkin and steam with the dates for 15 minutes, until very soft. Press in a sieve to remove excess water.
  - Heat the oven to 170 °C (150 °C fan). Blend the pumpkin and dates with the milk, syrup and spices, then blend in the eggs.
  - Pour into ramekins and top with the chopped pecans.
  - Bake for 30 minutes, until a knife comes out clean near the edge. Cool for 10 minutes.
illustration: { layout: muffins, blended: [pumpkin, egg, dates, semi-skimmed milk] }
