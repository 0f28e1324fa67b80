title: Breakfast banana split
mealType: breakfast
cuisine: American
prepMinutes: 10
servings: 2
ingredients:
  banana: 2
  low-fat Greek yogurt: 300 g
  raspberries: 100 g
  unsalted peanuts: 25 g
  dark chocolate (70%): 10 g
  vanilla extract: 0.5 tsp
steps:
  - Beat the vanilla into the yogurt. Crush half the raspberries with a fork to make a sauce.
  - Peel the bananas, split them lengthways and lay them along the sides of shallow dishes.
  - Drop scoops of yogurt down the middle and spoon the raspberry sauce over.
  - Finish with the whole berries and chopped peanuts, and grate the chocolate finely over the top.
illustration: { layout: yogurt_bowl, blended: [low-fat Greek yogurt] }
