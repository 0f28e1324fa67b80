title: Tahini-stuffed dates
mealType: snack
cuisine: Middle Eastern
prepMinutes: 8
servings: 2
ingredients:
  dates: 48 g
  tahini: 24 g
  sesame seeds: 4 g
  ground cardamom: 0.125 tsp
steps:
  - Toast the sesame seeds in a dry pan over a medium heat for 2 minutes, until golden.
  - Stir the cardamom into the tahini with a few drops of cold water, until it stiffens enough to hold its shape.
  - Slit the dates along one side, remove any stones and fill with the tahini. Dip the open side in the seeds.
illustration: { layout: snack_plate, blended: [] }
