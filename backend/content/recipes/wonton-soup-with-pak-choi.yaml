title: Wonton soup with pak choi
mealType: lunch
cuisine: Chinese
prepMinutes: 65
servings: 2
ingredients:
  lean pork mince: 160 g
  wholemeal flour: 100 g
  egg: 1
  pak choi: 200 g
  shiitake mushrooms: 100 g
  spring onion: 3
  fresh ginger: 20 g
  reduced-salt chicken stock: 220 ml
  reduced-salt soy sauce: 2 tsp
  toasted sesame oil: 2 tsp
  cornflour: 1 tbsp
steps:
  - Knead the flour and egg with a little water to a stiff dough. Cover and rest for 20 minutes.
  - Finely chop the spring onions and half the ginger. Mix with the pork, half the soy sauce and half the oil.
  - Roll the dough paper-thin, dusting with the cornflour. Cut into 8 cm squares, fill, dampen the edges and pinch shut.
  - Simmer the stock, 650 ml water, sliced mushrooms and remaining ginger and soy sauce for 5 minutes.
  - Add the wontons and quartered pak choi for 6 minutes, until the pork is cooked through. Finish with the remaining oil.
illustration: { layout: soup, blended: [] }
