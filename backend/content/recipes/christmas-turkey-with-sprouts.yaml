title: Christmas turkey with sprouts
mealType: dinner
cuisine: British
prepMinutes: 70
servings: 4
ingredients:
  turkey breast: 600 g
  Brussels sprouts: 500 g
  parsnip: 3
  carrot: 3
  lean back bacon: 60 g
  hazelnuts: 30 g
  clementine: 1
  reduced-salt chicken stock: 250 ml
  cornflour: 2 tsp
  dried sage: 2 tsp
  olive oil: 3 tbsp
  black pepper: 0.5 tsp
steps:
  - Heat the oven to 190 °C (170 °C fan). Rub the turkey with the sage, pepper, clementine zest and a third of the oil, then drape with the bacon.
  - Quarter the parsnips and carrots lengthways, toss with the halved sprouts and remaining oil and spread over a tray.
  - Roast the turkey in a small tin for 40–45 minutes until the juices run clear, with the vegetables above. Scatter them with the chopped hazelnuts for the last 5 minutes.
  - Rest the turkey for 10 minutes. Simmer the stock, clementine juice and slaked cornflour in its tin to make a gravy.
illustration: { layout: plate, blended: [] }
