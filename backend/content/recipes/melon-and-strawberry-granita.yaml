title: Melon and strawberry granita
mealType: snack
cuisine: Italian
prepMinutes: 195
servings: 2
ingredients:
  melon: 280 g
  strawberries: 200 g
  lemon: 0.5
  fresh mint: 3 g
  pumpkin seeds: 10 g
steps:
  - Chop the ripe melon flesh, hull the strawberries and blend both with the lemon juice until smooth.
  - Pour into a shallow tin and freeze for 1 hour. Scrape the icy edges into the middle with a fork, then freeze for 2 hours more, scraping every half hour, until it is all crystals.
  - Toast the pumpkin seeds in a dry pan for 2 minutes and chop with the mint. Pile the granita into cold glasses and sprinkle over.
illustration: { layout: yogurt_bowl, blended: [melon, strawberries] }
