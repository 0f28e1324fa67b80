title: Chocolate mendiants
mealType: snack
cuisine: French
prepMinutes: 20
servings: 8
ingredients:
  dark chocolate (70%): 80 g
  almonds: 30 g
  pistachios: 20 g
  hazelnuts: 20 g
  dried apricots: 30 g
steps:
  - Chop the chocolate and melt it in a bowl over barely simmering water. Meanwhile, halve the hazelnuts and cut the apricots into slivers.
  - Drop teaspoons of chocolate onto a cold tray lined with baking paper and spread into thin discs.
  - Stud each with almonds, pistachios, hazelnuts and apricot. Set in the freezer for 8 minutes, then peel off the paper.
illustration: { layout: bites, blended: [dark chocolate (70%)] }
