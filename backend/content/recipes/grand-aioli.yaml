title: Grand aioli
mealType: dinner
cuisine: French
prepMinutes: 40
servings: 4
ingredients:
  cod fillet: 500 g
  egg: 4
  new potatoes: 500 g
  green beans: 350 g
  carrot: 4
  cauliflower: 350 g
  low-fat Greek yogurt: 150 g
  light mayonnaise: 3 tbsp
  garlic clove: 3
  lemon: 1
  olive oil: 2 tbsp
  salt: 0.25 tsp
steps:
  - Pound the garlic with the salt. Beat in the mayonnaise, yogurt, oil and half the lemon juice.
  - Boil the potatoes for 18 minutes, adding the halved carrots after 8 minutes and the beans and cauliflower florets after 13. Drain.
  - Meanwhile, boil the eggs for 8 minutes, then cool, peel and halve. Poach the cod in barely simmering water with the remaining lemon juice for 7 minutes until it flakes.
  - Arrange everything on a platter, just warm, with the aioli in the middle.
illustration: { layout: plate, blended: [low-fat Greek yogurt, light mayonnaise] }
