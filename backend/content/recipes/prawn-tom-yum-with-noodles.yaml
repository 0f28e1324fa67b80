title: Prawn tom yum with noodles
mealType: lunch
cuisine: Thai
prepMinutes: 20
servings: 2
ingredients:
  raw peeled prawns: 220 g
  brown rice noodles: 80 g
  oyster mushrooms: 180 g
  mangetout: 150 g
  cherry tomatoes: 150 g
  lemongrass stalk: 2
  fresh ginger: 20 g
  makrut lime leaf: 4
  red chilli: 1
  Thai red curry paste: 2 tsp
  fish sauce: 1.5 tsp
  lime: 1.5
  fresh coriander: 10 g
steps:
  - Bruise the lemongrass and slice the ginger and chilli. Simmer with the torn lime leaves and curry paste in 900 ml boiling water for 6 minutes.
  - Meanwhile, cook the noodles in boiling water for 4–5 minutes, drain and divide between bowls.
  - Add the torn mushrooms, halved tomatoes and mangetout to the broth for 2 minutes, then the prawns for 3, until pink throughout.
  - Remove the lemongrass, season with the fish sauce and lime juice and ladle over the noodles. Top with the coriander.
illustration: { layout: soup, blended: [] }
