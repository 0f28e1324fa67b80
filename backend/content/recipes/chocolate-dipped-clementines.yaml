title: Chocolate-dipped clementines
mealType: snack
cuisine: Everyday
prepMinutes: 20
servings: 4
ingredients:
  clementine: 4
  dark chocolate (70%): 40 g
  pistachios: 12 g
steps:
  - Peel the clementines, separate the segments without breaking their skins and pat dry. Finely chop the pistachios.
  - Melt the chocolate in a cup standing in hot water, stirring until smooth.
  - Dip one end of each segment, lay on baking paper and sprinkle with the pistachios. Chill for 10 minutes, until set.
illustration: { layout: snack_plate, blended: [] }
