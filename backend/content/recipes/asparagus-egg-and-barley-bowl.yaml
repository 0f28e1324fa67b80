title: Asparagus, egg and barley bowl
mealType: lunch
cuisine: Everyday
prepMinutes: 35
servings: 2
ingredients:
  pearl barley: 85 g
  asparagus: 250 g
  egg: 4
  watercress: 40 g
  shallot: 1
  fresh tarragon: 5 g
  Dijon mustard: 2 tsp
  white wine vinegar: 1 tbsp
  olive oil: 1 tbsp
  salt: 0.125 tsp
steps:
  - Simmer the barley for 30 minutes until plump and tender, then drain.
  - Meanwhile, boil the eggs for 7 minutes, cool briefly and peel. Trim the asparagus, roll in a little of the oil and griddle over a high heat for 5 minutes.
  - Whisk the mustard, vinegar, salt and remaining oil with the finely chopped shallot and tarragon.
  - Stir most of this through the warm barley. Top with the watercress, asparagus, halved eggs and remaining dressing.
illustration: { layout: grain_bowl, blended: [] }
