title: Kiwi, spinach and hemp smoothie
mealType: breakfast
cuisine: Everyday
prepMinutes: 10
servings: 2
ingredients:
  kiwi fruit: 3
  spinach: 60 g
  hemp seeds: 55 g
  banana: 1
  gluten-free oats: 25 g
  fresh mint: 4 g
  lime: 0.5
steps:
  - Blend the hemp seeds and oats with 400 ml very cold water on high for a minute, until white and smooth.
  - Add the spinach and mint leaves and blend again until no flecks remain.
  - Peel and quarter the kiwis and slice the banana. Add them with the lime juice and blend for just 15 seconds, as crushed kiwi seeds turn bitter.
  - Pour into glasses and serve at once.
illustration: { layout: smoothie, blended: [kiwi fruit, spinach, hemp seeds, banana, gluten-free oats] }
