title: Turkey tonnato with green beans
mealType: lunch
cuisine: Italian
prepMinutes: 20
servings: 2
ingredients:
  turkey breast: 240 g
  green beans: 300 g
  new potatoes: 220 g
  tinned tuna in spring water (drained): 60 g
  low-fat Greek yogurt: 60 g
  light mayonnaise: 1 tbsp
  capers: 1 tbsp
  anchovy fillet: 1
  lemon: 0.5
  olive oil: 1 tbsp
  bay leaf: 1
steps:
  - Cut the turkey into 2 cm steaks and poach with the bay leaf in barely simmering water for 10 minutes until cooked through.
  - Meanwhile, boil the quartered potatoes for 12 minutes, adding the trimmed beans for the last 5. Drain and toss with half the oil.
  - Blend the tuna, yogurt, mayonnaise, anchovy, lemon juice, remaining oil and half the capers, thinning with poaching water.
  - Slice the turkey finely, coat with the sauce and scatter with the remaining capers. Serve with the vegetables.
illustration: { layout: plate, blended: [tinned tuna in spring water (drained), low-fat Greek yogurt, light mayonnaise] }
